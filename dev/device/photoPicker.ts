import { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PX } from '~/device/photoFormat';
import type { PhotoPicker } from '~/shared/device';
import { pickFiles } from './pickFiles';
import { getPreviewSettings } from './previewSettings';

async function convertToJpeg(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_MAX_SIDE_PX / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return URL.createObjectURL(jpeg);
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera' && !getPreviewSettings().isCameraAllowed) {
      return { status: 'permission_denied' };
    }
    const files = await pickFiles({ accept: 'image/*', multiple: source === 'library' });
    const uris = await Promise.all(files.slice(0, maxCount).map(convertToJpeg));
    return { status: 'picked', uris };
  },

  recoverPhotos: async () => [],
};
