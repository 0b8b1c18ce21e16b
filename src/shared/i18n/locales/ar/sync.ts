import type { ArabicTranslation } from '../../translation';

export const sync: ArabicTranslation<'sync'> = {};
