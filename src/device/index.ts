import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { z } from 'zod';
import type { DeviceAdapters } from '~/shared/device';
import { startCrashReports } from './crashReports';
import { documents } from './documents';
import { files } from './files';
import { keyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { localAuthentication } from './localAuthentication';
import { localization } from './localization';
import { disableReachabilityPolling, network } from './network';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import { removeTemporaryFiles } from './temporaryFiles';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ apiUrl: z.string(), bugsnagApiKey: z.string().optional() }),
});

export function createPhoneDevice(): DeviceAdapters {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);

  // Before Bugsnag, which subscribes to NetInfo.
  disableReachabilityPolling();
  const crashReports = startCrashReports(extra.bugsnagApiKey);
  removeTemporaryFiles().catch(crashReports.reportError);

  return {
    appInfo: { apiUrl: extra.apiUrl, version, deviceName: modelName },
    createUuid: randomUUID,
    secureStorage,
    keyValueStorage,
    files,
    network,
    lifecycle,
    localization,
    localAuthentication,
    photoPicker,
    documents,
    crashReports,
  };
}
