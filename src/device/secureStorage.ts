import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '~/shared/device';
import { keyValueStorage } from './keyValueStorage';

// Excluded from backups, and still writable if the phone locks during a token refresh.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives a reinstall, which resets the lock setting. AsyncStorage does not, so
// a value without this marker belongs to an earlier installation.
const getMarkerKey = (key: string): string => `secure-storage-marker.${key}`;

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const marker = await keyValueStorage.getItem(getMarkerKey(key));
    return marker === null ? null : SecureStore.getItemAsync(key, OPTIONS);
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await keyValueStorage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
