import type { HebrewTranslation } from '../../translation';

export const staff: HebrewTranslation<'staff'> = {};
