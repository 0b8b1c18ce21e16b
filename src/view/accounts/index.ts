export { AccountDetailPage } from './ui/AccountDetailPage';
export { AccountsPage } from './ui/AccountsPage';
export { ArchivedAccountsPage } from './ui/ArchivedAccountsPage';
export { EditAccountPage } from './ui/EditAccountPage';
export { NewAccountPage } from './ui/NewAccountPage';
