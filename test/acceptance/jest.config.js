const { createProjectConfig } = require('../setup/createProjectConfig');

function createProject(displayName, preset, directory) {
  const config = createProjectConfig(preset);
  return {
    ...config,
    displayName,
    testMatch: [`<rootDir>/test/${directory}/**/*.test.{ts,tsx}`],
    setupFilesAfterEnv: [...config.setupFilesAfterEnv, '<rootDir>/test/setup/connectRealServer.ts'],
  };
}

module.exports = {
  rootDir: '../..',
  globalSetup: '<rootDir>/test/setup/startRealServer.ts',
  globalTeardown: '<rootDir>/test/setup/stopRealServer.ts',
  testTimeout: 120_000,
  projects: [
    createProject('iOS', 'jest-expo/ios', 'acceptance'),
    createProject('Android', 'jest-expo/android', 'acceptance'),
    // The app tests run the same files against the fake API.
    createProject('contract', 'jest-expo', 'contract'),
  ],
};
