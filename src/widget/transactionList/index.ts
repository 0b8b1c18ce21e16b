export { TransactionList } from './ui/TransactionList';
