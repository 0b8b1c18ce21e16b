export { TransactionFormPage, type TransactionFormParams } from './ui/TransactionFormPage';
