import type { HebrewTranslation } from '../../translation';

export const settings: HebrewTranslation<'settings'> = {};
