import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Path separators, characters that Windows refuses, and those that make Android's URI parser throw.
const UNSAFE_CHARACTERS = /[\u0000-\u001f/\\:*?"<>|[\]^]/g;
// A file name holds 255 bytes, including its extension.
const MAX_STEM_BYTE_COUNT = 240;

const getRootDirectory = (): Directory => new Directory(Paths.cache, 'documents');

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(UNSAFE_CHARACTERS, '-');
  const stem = safeName.replace(/\.\w+$/, '');
  const extension = safeName.slice(stem.length);
  const characters = [...stem];
  while (new TextEncoder().encode(characters.join('')).length > MAX_STEM_BYTE_COUNT) {
    characters.pop();
  }
  return characters.join('') + extension;
}

/** Returns a file that does not exist yet, in a new directory, so that names never collide. */
export function allocateTemporaryFile(fileName: string): File {
  const directory = new Directory(getRootDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(fileName));
}

/** Takes over a file that a library left in the cache, so that `removeTemporaryFiles` covers it. */
export async function moveToTemporaryFile(uri: string, fileName: string): Promise<File> {
  const file = allocateTemporaryFile(fileName);
  await new File(uri).move(file);
  return file;
}

/** Called at launch, since the receiving app may read a file long after the share sheet closes. */
export async function removeTemporaryFiles(): Promise<void> {
  const rootDirectory = getRootDirectory();
  if (rootDirectory.exists) rootDirectory.delete();
}
