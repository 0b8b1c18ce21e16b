import type { ArabicTranslation } from '../../translation';

export const settings: ArabicTranslation<'settings'> = {};
