import type { ArabicTranslation } from '../../translation';

export const auth: ArabicTranslation<'auth'> = {};
