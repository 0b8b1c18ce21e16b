import { AppState, Linking } from 'react-native';
import type { Lifecycle } from '~/shared/device';

export const lifecycle: Lifecycle = {
  subscribeToStatus(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'unknown' && status !== 'extension') listener(status);
    });
    return () => subscription.remove();
  },

  getMonotonicTimeMs: () => performance.now(),
  openSystemSettings: () => Linking.openSettings(),
};
