import type { DeviceAdapters } from '~/shared/device';
import { version } from '../../package.json';
import { createBrowserStorage } from './createBrowserStorage';
import { documents } from './documents';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { localAuthentication } from './localAuthentication';
import { localization } from './localization';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { getPreviewSettings } from './previewSettings';

export const browserDevice: DeviceAdapters = {
  appInfo: { apiUrl: getPreviewSettings().apiUrl, version, deviceName: 'Browser preview' },
  createUuid: () => crypto.randomUUID(),
  secureStorage: createBrowserStorage('secure'),
  keyValueStorage: createBrowserStorage('key-value'),
  files,
  network,
  lifecycle,
  localization,
  localAuthentication,
  photoPicker,
  documents,
  crashReports: {
    setStaffId: () => undefined,
    reportError: (error) => console.error('Crash report:', error),
  },
};
