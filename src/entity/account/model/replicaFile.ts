import { z } from 'zod';
import type { FileStorage } from '~/shared/device';
import { parseJson } from '~/shared/lib';
import type { StoredAccount } from './account';

// Increment after a change to StoredAccount or to the search normalization. The phone then
// ignores the old files and fetches every account again.
const FORMAT_VERSION = 1;

const replicaFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** A delta file applies only to the snapshot file with the same `snapshotId`. */
  snapshotId: z.string(),
  cursor: z.string().nullable(),
  acknowledgedItemId: z.string().nullable(),
  accounts: z.custom<StoredAccount[]>(Array.isArray),
});

type ReplicaFile = Omit<z.infer<typeof replicaFileSchema>, 'formatVersion'>;

/** Resolves to null if the file is missing, unreadable or invalid. */
export async function readReplicaFile(
  files: FileStorage,
  path: string
): Promise<ReplicaFile | null> {
  return parseJson(await files.readText(path).catch(() => null), replicaFileSchema);
}

export function writeReplicaFile(
  files: FileStorage,
  path: string,
  file: ReplicaFile
): Promise<void> {
  return files.writeText(path, JSON.stringify({ formatVersion: FORMAT_VERSION, ...file }));
}
