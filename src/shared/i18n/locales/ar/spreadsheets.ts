import type { ArabicTranslation } from '../../translation';

export const spreadsheets: ArabicTranslation<'spreadsheets'> = {};
