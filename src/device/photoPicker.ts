import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PhotoPickResult } from '~/shared/device';
import { convertToJpeg } from './convertToJpeg';
import { moveToTemporaryFile } from './temporaryFiles';

/** Leaves no copy of a customer's document in the libraries' cache directories. */
async function convertAsset(sourceUri: string): Promise<string> {
  const jpeg = await moveToTemporaryFile(await convertToJpeg(sourceUri), 'photo.jpg');
  if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
  return jpeg.uri;
}

/** Converts one photo at a time, which bounds memory use. */
async function convertAssets({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  const uris = [];
  for (const asset of assets ?? []) uris.push(await convertAsset(asset.uri));
  return uris;
}

async function takePhoto(): Promise<PhotoPickResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'permission_denied' };
  try {
    const result = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return { status: 'picked', uris: await convertAssets(result) };
  } catch (error) {
    // On Android 9 and older the module also asks for the storage permission.
    const isDenied = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
    if (isDenied) return { status: 'permission_denied' };
    throw error;
  }
}

/** The system's photo picker needs no permission. */
async function pickFromLibrary(maxCount: number): Promise<PhotoPickResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return { status: 'picked', uris: await convertAssets(result) };
}

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) => (source === 'camera' ? takePhoto() : pickFromLibrary(maxCount)),

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertAssets(result) : [];
  },
};
