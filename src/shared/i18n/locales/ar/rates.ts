import type { ArabicTranslation } from '../../translation';

export const rates: ArabicTranslation<'rates'> = {};
