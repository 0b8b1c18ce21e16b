export type * from './deviceAdapters';
export { DeviceContext, useDevice } from './deviceContext';
