const { createProjectConfig } = require('./test/setup/createProjectConfig');

module.exports = {
  ...createProjectConfig('jest-expo'),
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(e2e|server|test/acceptance)/'],
  testTimeout: 60_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/__tests__/**', '!src/shared/api/schema.ts'],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { statements: 96, branches: 92, functions: 95, lines: 97 } },
};
