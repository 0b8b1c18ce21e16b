export { TRANSACTION_TYPES } from './model/formValues';
export type { RecordingResult } from './model/useRecordTransaction';
export { TransactionForm } from './ui/TransactionForm';
