import type { ArabicTranslation } from '../../translation';

export const transactions: ArabicTranslation<'transactions'> = {};
