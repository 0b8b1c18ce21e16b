export { ExportBalancesSheet } from './ui/ExportBalancesSheet';
export { ExportTransactionsSheet } from './ui/ExportTransactionsSheet';
