export { ExportPage } from './ui/ExportPage';
export { ImportPage } from './ui/ImportPage';
