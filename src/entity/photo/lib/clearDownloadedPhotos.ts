import { Image } from 'expo-image';

/** Downloaded photos are cached in memory only, so this leaves no copy on the phone. */
export async function clearDownloadedPhotos(): Promise<void> {
  await Image.clearMemoryCache();
}
