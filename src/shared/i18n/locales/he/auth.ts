import type { HebrewTranslation } from '../../translation';

export const auth: HebrewTranslation<'auth'> = {};
