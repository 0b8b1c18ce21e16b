import type { HebrewTranslation } from '../../translation';

export const receipts: HebrewTranslation<'receipts'> = {};
