import type { ArabicTranslation } from '../../translation';

export const receipts: ArabicTranslation<'receipts'> = {};
