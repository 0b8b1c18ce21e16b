import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import {
  createImport,
  type ImportPreview,
  type ImportResult,
  previewImport,
} from '~/entity/spreadsheet';
import { useSyncWorker } from '~/entity/sync';
import { hasErrorCode } from '~/shared/api';
import { type LocalFile, useDevice } from '~/shared/device';
import { useApi } from '~/shared/session';

export interface ImportSource {
  /** The idempotency key. It is created with the choice of `file`, so every retry repeats it. */
  id: string;
  file: LocalFile & { byteCount: number | null };
}

export interface ImportState {
  previewQuery: UseQueryResult<ImportPreview>;
  submission: UseMutationResult<ImportResult, Error, void>;
  /** Of the request in flight, from 0 to 1. */
  uploadFraction: number;
}

export function useImport({ id, file }: ImportSource): ImportState {
  const api = useApi();
  const { network } = useDevice();
  const syncWorker = useSyncWorker();
  const [uploadFraction, setUploadFraction] = useState(0);
  const upload = { api, network, file, onProgress: setUploadFraction };

  const previewQuery = useQuery({
    queryKey: ['imports', 'preview', id],
    queryFn: () => previewImport(upload),
    staleTime: Infinity,
    gcTime: 0,
  });
  const submission = useMutation({
    mutationFn: () => createImport(id, upload),
    onSuccess: () => void syncWorker.requestSync(),
    onError(error) {
      // A currency was deactivated after the preview. A new preview names the column.
      if (hasErrorCode(error, 'invalid_import')) void previewQuery.refetch();
    },
  });
  return { previewQuery, submission, uploadFraction };
}
