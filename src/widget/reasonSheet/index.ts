export { ReasonSheet } from './ui/ReasonSheet';
