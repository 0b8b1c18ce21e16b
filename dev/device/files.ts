import type { FileStorage } from '~/shared/device';
import { readBlob } from './readBlob';

// The Cache API stores binary data across reloads, and replaces an entry atomically.
const openCache = (): Promise<Cache> => caches.open('document-directory');

const getCacheKey = (path: string): string => new URL(path, location.origin).href;

async function readFile(path: string): Promise<Response | undefined> {
  const cache = await openCache();
  return cache.match(getCacheKey(path));
}

async function writeFile(path: string, content: string | Blob): Promise<void> {
  const cache = await openCache();
  await cache.put(getCacheKey(path), new Response(content));
}

export const files: FileStorage = {
  writeText: writeFile,

  async readText(path) {
    const file = await readFile(path);
    return file ? file.text() : null;
  },

  async copyFile(sourceUri, path) {
    await writeFile(path, await readBlob(sourceUri));
  },

  async getUri(path) {
    const file = await readFile(path);
    // As on a phone, a missing file has a URI, and reading that URI fails.
    return file ? URL.createObjectURL(await file.blob()) : `blob:${getCacheKey(path)}`;
  },

  async removePath(path) {
    const cache = await openCache();
    const prefix = getCacheKey(path).replace(/\/?$/, '/');
    const requests = (await cache.keys()).filter(({ url }) => `${url}/`.startsWith(prefix));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
