export { OfflineNotice } from './ui/OfflineNotice';
