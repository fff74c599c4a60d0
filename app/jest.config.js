const { dirname, join } = require('node:path');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/set-up.tsx'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify))',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@shared/(.*)$': '<rootDir>/../shared/$1',
    // Their phone builds need a phone's network, and these tests talk to a real server.
    '^axios$': join(dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
    '^ws$': require.resolve('ws'),
  },
});

module.exports = {
  projects: ['android', 'ios'].map(project),
  globalSetup: '<rootDir>/tests/support/start-host.ts',
  testTimeout: 60_000,
  maxWorkers: 2,
};
