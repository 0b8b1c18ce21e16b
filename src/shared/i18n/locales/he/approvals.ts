import type { HebrewTranslation } from '../../translation';

export const approvals: HebrewTranslation<'approvals'> = {};
