import type { HebrewTranslation } from '../../translation';

export const spreadsheets: HebrewTranslation<'spreadsheets'> = {};
