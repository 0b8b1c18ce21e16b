import type { HebrewTranslation } from '../../translation';

export const rates: HebrewTranslation<'rates'> = {};
