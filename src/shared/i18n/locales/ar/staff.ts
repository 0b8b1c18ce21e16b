import type { ArabicTranslation } from '../../translation';

export const staff: ArabicTranslation<'staff'> = {};
