import type { ArabicTranslation } from '../../translation';

export const approvals: ArabicTranslation<'approvals'> = {};
