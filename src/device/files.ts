import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '~/shared/device';

// On both platforms `File.write` truncates in place, and an overwriting move deletes its target
// before it renames. Only the rename is atomic, so a text passes through two other names.
const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.complete';

const getFile = (path: string): File => new File(Paths.document, path);

function createParentDirectory(path: string): void {
  getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

/** The last step of a write. It is repeated if a crash interrupted it. */
function commitCompleteFile(path: string): void {
  const completeFile = getFile(path + COMPLETE_SUFFIX);
  if (completeFile.exists) completeFile.moveSync(getFile(path), { overwrite: true });
}

// Texts are read and written synchronously, so no read runs between the steps of a write.
export const files: FileStorage = {
  async readText(path) {
    commitCompleteFile(path);
    const file = getFile(path);
    return file.exists ? file.textSync() : null;
  },

  async writeText(path, text) {
    createParentDirectory(path);
    commitCompleteFile(path);
    const partialFile = getFile(path + PARTIAL_SUFFIX);
    partialFile.write(text);
    partialFile.moveSync(getFile(path + COMPLETE_SUFFIX));
    commitCompleteFile(path);
  },

  async copyFile(sourceUri, path) {
    createParentDirectory(path);
    await new File(sourceUri).copy(getFile(path), { overwrite: true });
  },

  getUri: async (path) => getFile(path).uri,

  async removePath(path) {
    const entries = [
      getFile(path + PARTIAL_SUFFIX),
      getFile(path + COMPLETE_SUFFIX),
      getFile(path),
      new Directory(Paths.document, path),
    ];
    for (const entry of entries) {
      if (entry.exists) entry.delete();
    }
  },
};
