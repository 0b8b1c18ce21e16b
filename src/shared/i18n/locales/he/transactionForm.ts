import type { HebrewTranslation } from '../../translation';

export const transactionForm: HebrewTranslation<'transactionForm'> = {};
