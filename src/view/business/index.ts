export { BusinessDetailsPage } from './ui/BusinessDetailsPage';
export { BusinessSetupPage } from './ui/BusinessSetupPage';
export { CommissionsPage } from './ui/CommissionsPage';
export { CurrenciesPage } from './ui/CurrenciesPage';
