export { FileProgress } from './FileProgress';
export { type FileSharing, useFileSharing } from './useFileSharing';
