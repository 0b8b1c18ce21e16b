export { RefusalAlert } from './ui/RefusalAlert';
export { SyncPage } from './ui/SyncPage';
