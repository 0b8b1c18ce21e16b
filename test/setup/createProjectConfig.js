const path = require('node:path');

// Set before Jest starts its workers, because a running process keeps its time zone.
process.env.TZ = 'UTC';

/** Name prefixes of the packages that ship Flow, JSX or ES modules. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@open-draft',
  'openapi-msw',
  'rettime',
  'standard-navigation',
  'until-async',
];

/** Returns the options that the app tests and the acceptance tests share. */
function createProjectConfig(preset) {
  return {
    preset,
    rootDir: path.dirname(require.resolve('../../package.json')),
    setupFiles: ['<rootDir>/test/setup/mockNativeLibraries.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!.*/node_modules/)(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    // The React Native build of axios needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    modulePathIgnorePatterns: ['<rootDir>/(server/target|dist|dev/\\.data)/'],
  };
}

module.exports = { createProjectConfig };
