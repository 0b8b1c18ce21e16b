import type { HebrewTranslation } from '../../translation';

export const business: HebrewTranslation<'business'> = {};
