export { calculateBackoffMs } from './calculateBackoffMs';
export { convertToWesternDigits } from './convertToWesternDigits';
export { createMutex } from './createMutex';
export { createRequiredContext } from './createRequiredContext';
export { parseStoredJson } from './parseStoredJson';
