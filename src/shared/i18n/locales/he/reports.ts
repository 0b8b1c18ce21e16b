import type { HebrewTranslation } from '../../translation';

export const reports: HebrewTranslation<'reports'> = {};
