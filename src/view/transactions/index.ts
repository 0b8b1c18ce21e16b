export { PendingTransactionPage } from './ui/PendingTransactionPage';
export { PhotoViewerPage } from './ui/PhotoViewerPage';
export { TransactionPage } from './ui/TransactionPage';
export { TransactionsPage } from './ui/TransactionsPage';
