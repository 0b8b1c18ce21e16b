export { UnsentItemsWarning } from './ui/UnsentItemsWarning';
