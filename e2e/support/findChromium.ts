import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** If this returns undefined, Playwright looks for a browser of its own. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const commandPaths = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  );
  return process.env.CHROMIUM_PATH ?? [...commandPaths, ...MACOS_PATHS].find(existsSync);
}
