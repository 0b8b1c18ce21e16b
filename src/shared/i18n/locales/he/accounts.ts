import type { HebrewTranslation } from '../../translation';

export const accounts: HebrewTranslation<'accounts'> = {};
