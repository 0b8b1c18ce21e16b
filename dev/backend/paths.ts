import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function getPackageBinary(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}
