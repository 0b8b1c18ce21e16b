import type { ArabicTranslation } from '../../translation';

export const photos: ArabicTranslation<'photos'> = {};
