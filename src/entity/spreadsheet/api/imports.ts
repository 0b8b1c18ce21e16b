import { type ApiClient, ApiError } from '~/shared/api';
import type { LocalFile, Network } from '~/shared/device';
import { type ImportPreview, type ImportResult, MAX_IMPORT_MEBIBYTES } from '../model/import';

// Long enough to send the largest file over a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

interface Upload {
  api: ApiClient;
  network: Network;
  file: LocalFile & { byteCount: number | null };
  onProgress(fraction: number): void;
}

async function uploadFile<Result>(path: string, form: FormData, upload: Upload): Promise<Result> {
  const { api, network, file, onProgress } = upload;
  if ((file.byteCount ?? 0) > MAX_IMPORT_MEBIBYTES * 2 ** 20) {
    throw new ApiError('payload_too_large', `file exceeds ${MAX_IMPORT_MEBIBYTES} MiB`);
  }

  onProgress(0);
  await network.appendFile(form, 'file', file);
  const { data } = await api.post<Result>(path, form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return data;
}

export function previewImport(upload: Upload): Promise<ImportPreview> {
  return uploadFile('/imports/preview', new FormData(), upload);
}

/** A repeated `id` imports nothing and resolves to the first result. */
export function createImport(id: string, upload: Upload): Promise<ImportResult> {
  const form = new FormData();
  form.append('id', id);
  return uploadFile('/imports', form, upload);
}
