import type { HebrewTranslation } from '../../translation';

export const photos: HebrewTranslation<'photos'> = {};
