import type { ArabicTranslation } from '../../translation';

export const lock: ArabicTranslation<'lock'> = {};
