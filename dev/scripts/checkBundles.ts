import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../backend/paths';
import { runExpoExport } from './expo';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE =
  /^\/((dev|test|e2e|bench)\/|src\/.*__tests__\/|node_modules\/react-native-web\/)/;

function readBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources
    );
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

runExpoExport(
  [
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  { APP_VARIANT: 'release', MIZAN_API_URL: 'https://ledger.example.com' }
);

for (const platform of PLATFORMS) {
  const sources = readBundledSources(platform);
  assert(sources.includes('/src/device/index.ts'), `The ${platform} source map lacks src/device/.`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    []
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
}
