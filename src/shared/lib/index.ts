export { calculateBackoffMs } from './calculateBackoffMs';
export { convertToWesternDigits } from './convertToWesternDigits';
export { createMutex } from './createMutex';
export { createRequiredContext } from './createRequiredContext';
export { parseJson } from './parseJson';
