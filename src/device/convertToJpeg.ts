import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PX } from './photoFormat';

/** Returns the URI of an upright JPEG copy whose longer side is at most PHOTO_MAX_SIDE_PX. */
export async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The picker's own width and height can be 0, so the decoded image is measured.
    original = await context.renderAsync();
    const longerSide = original.width >= original.height ? 'width' : 'height';
    if (original[longerSide] > PHOTO_MAX_SIDE_PX) {
      resized = await context.resize({ [longerSide]: PHOTO_MAX_SIDE_PX }).renderAsync();
    }
    const { uri } = await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return uri;
  } finally {
    // A decoded camera photo takes about 50 MB, too much to leave to the garbage collector.
    resized?.release();
    original?.release();
    context.release();
  }
}
