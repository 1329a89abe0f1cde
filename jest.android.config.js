// Runs the tests of the phone's own adapters again, with each library's Android files.
module.exports = {
  ...require('./jest.config'),
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
  testMatch: ['<rootDir>/test/platform/**/*.test.ts?(x)'],
};
