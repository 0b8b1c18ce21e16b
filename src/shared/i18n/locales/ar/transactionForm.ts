import type { ArabicTranslation } from '../../translation';

export const transactionForm: ArabicTranslation<'transactionForm'> = {};
