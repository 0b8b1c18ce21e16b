import { createRequiredContext } from '~/shared/lib';
import type { DeviceAdapters } from './deviceAdapters';

export const [DeviceContext, useDevice] = createRequiredContext<DeviceAdapters>('DeviceContext');
