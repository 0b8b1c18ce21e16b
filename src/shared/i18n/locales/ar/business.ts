import type { ArabicTranslation } from '../../translation';

export const business: ArabicTranslation<'business'> = {};
