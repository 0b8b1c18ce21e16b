import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import type { Network } from '~/shared/device';
import { openSocket } from './openSocket';
import { allocateTemporaryFile } from './temporaryFiles';

/** Stops NetInfo from polling a Google URL. This also removes every NetInfo listener. */
export function disableReachabilityPolling(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

export const network: Network = {
  openSocket,

  subscribeToConnectivity(listener) {
    // `isInternetReachable` would be wrong for a server on the office's own network.
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS delivers no network events to an app in the background.
    const statusSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      statusSubscription.remove();
    };
  },

  async appendFile(form, fieldName, { uri, name, mimeType }) {
    // React Native's FormData takes this descriptor in place of a Blob.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  async downloadFile({ url, headers, name, mimeType, onProgress }) {
    const file = allocateTemporaryFile(name);
    // Unlike `downloadFileAsync`, a task has a read timeout of 60 s rather than 10 s on Android,
    // and leaves no copy in the URL cache on iOS.
    const task = File.createDownloadTask(url, file, {
      headers,
      // A background session would wait for connectivity instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(bytesWritten, totalBytes > 0 ? totalBytes : null),
    });
    await task.downloadAsync();
    return { uri: file.uri, name: file.name, mimeType };
  },
};
