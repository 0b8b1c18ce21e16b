import { ApiError } from '~/shared/api';
import type { DeviceAdapters } from '~/shared/device';

const STORAGE_KEY = 'settings/lockEnabled';

/** Resolves to true if the setting cannot be read, so that a storage failure opens nothing. */
export async function readLockSetting(device: DeviceAdapters): Promise<boolean> {
  try {
    return (await device.keyValueStorage.getItem(STORAGE_KEY)) === 'true';
  } catch (error) {
    device.crashReports.reportError(error);
    return true;
  }
}

export async function writeLockSetting(device: DeviceAdapters, isEnabled: boolean): Promise<void> {
  try {
    await device.keyValueStorage.setItem(STORAGE_KEY, String(isEnabled));
  } catch {
    throw new ApiError('storage', `Writing ${STORAGE_KEY} failed`);
  }
}
