import type { HebrewTranslation } from '../../translation';

export const lock: HebrewTranslation<'lock'> = {};
