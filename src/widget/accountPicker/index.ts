export { AccountPickerSheet } from './ui/AccountPickerSheet';
