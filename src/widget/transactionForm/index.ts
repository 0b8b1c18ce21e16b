export type { RecordingResult } from './model/useRecordTransaction';
export { TransactionForm } from './ui/TransactionForm';
