export const CACHE_DIRECTORY = 'cache';

/** Returns the path for a copy of server data. Sign-out removes every such file. */
export function getCachePath(staffId: string, fileName: string): string {
  return `${CACHE_DIRECTORY}/${staffId}/${fileName}`;
}
