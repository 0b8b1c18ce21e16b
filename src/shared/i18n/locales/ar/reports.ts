import type { ArabicTranslation } from '../../translation';

export const reports: ArabicTranslation<'reports'> = {};
