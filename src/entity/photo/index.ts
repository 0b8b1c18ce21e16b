export { uploadPhoto } from './api/uploadPhoto';
export { openPhotoQueue, type PhotoQueue } from './model/openPhotoQueue';
export { PhotoQueueContext, usePhotoQueue, usePhotoQueueState } from './model/photoQueueContext';
export { recoverPhotos } from './model/photoRecovery';
export type { QueuedPhoto } from './model/photoStorage';
export { PhotoField } from './ui/PhotoField';
