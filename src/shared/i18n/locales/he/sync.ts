import type { HebrewTranslation } from '../../translation';

export const sync: HebrewTranslation<'sync'> = {};
