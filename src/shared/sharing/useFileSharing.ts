import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type LocalFile, useDevice } from '~/shared/device';

type CreateFile = (onProgress: (fraction: number) => void) => Promise<LocalFile>;

export interface FileSharing {
  shareFile(): void;
  isPreparing: boolean;
  /** From 0 to 1, while `isPreparing` is true. */
  progressFraction: number;
  error: Error | null;
}

/** Creates a file and opens the share sheet with it, unless the caller has unmounted by then. */
export function useFileSharing(createFile: CreateFile): FileSharing {
  const { documents } = useDevice();
  const [progressFraction, setProgressFraction] = useState(0);
  const creation = useMutation({ mutationFn: () => createFile(setProgressFraction) });
  const sharing = useMutation({ mutationFn: (file: LocalFile) => documents.shareFile(file) });

  return {
    shareFile() {
      setProgressFraction(0);
      sharing.reset();
      // A callback of `mutate` runs only for the last call, so a double tap shares once.
      creation.mutate(undefined, { onSuccess: (file) => sharing.mutate(file) });
    },
    isPreparing: creation.isPending,
    progressFraction,
    error: creation.error ?? sharing.error,
  };
}
