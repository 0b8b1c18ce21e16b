export { SyncBanner } from './ui/SyncBanner';
