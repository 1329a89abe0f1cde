// A zone with an offset and daylight saving time reveals date faults that UTC hides.
process.env.TZ ??= 'America/Los_Angeles';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native.*|@react-navigation|@op-engineering|nitro-core|standard-navigation|uuid|d3-.*|internmap)/)',
  ],
  testTimeout: 60000,
  // A worker of over 1 GB needs longer to exit than the 500 ms after which Jest reports a leak.
  workerIdleMemoryLimit: '400MB',
};
