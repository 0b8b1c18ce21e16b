/** The number of photos that the server accepts for one transaction. */
export const MAX_PHOTO_COUNT = 5;
