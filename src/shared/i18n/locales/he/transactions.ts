import type { HebrewTranslation } from '../../translation';

export const transactions: HebrewTranslation<'transactions'> = {};
