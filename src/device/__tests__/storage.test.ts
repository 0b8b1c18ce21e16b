import * as SecureStore from 'expo-secure-store';
import { keyValueStorage } from '../keyValueStorage';
import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('lists the entries whose key has a prefix', async () => {
  await keyValueStorage.setItem('outbox.1', 'removed');
  await keyValueStorage.setItem('outbox.2', 'kept');
  await keyValueStorage.setItem('settings', 'other');
  await keyValueStorage.removeItem('outbox.1');

  expect(await keyValueStorage.getEntries('outbox.')).toEqual([['outbox.2', 'kept']]);
});

test('stores a secret so that it cannot move to another phone', async () => {
  await secureStorage.setItem('refreshToken', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
