import { openSocket } from '~/device/openSocket';
import type { Network } from '~/shared/device';
import { readBlob } from './readBlob';

export const network: Network = {
  openSocket,

  subscribeToConnectivity(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },

  async appendFile(form, fieldName, { uri, name, mimeType }) {
    form.append(fieldName, new File([await readBlob(uri)], name, { type: mimeType }));
  },

  async downloadFile({ url, headers, name, mimeType, onProgress }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    const blob = await response.blob();
    onProgress?.(blob.size, blob.size);
    return { uri: URL.createObjectURL(blob), name, mimeType };
  },
};
