export { type FileSharing, useFileSharing } from './useFileSharing';
