import type { ArabicTranslation } from '../../translation';

export const accounts: ArabicTranslation<'accounts'> = {};
