const shared = {
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@dr.pogodin|@sayem314|@reduxjs|react-redux|immer|valibot))',
  ],
  modulePathIgnorePatterns: ['<rootDir>/vendor', '<rootDir>/dist'],
};

module.exports = {
  globalSetup: '<rootDir>/test/support/setup.js',
  // A test that fails in the middle of a job leaves that job's timers running.
  forceExit: true,
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{media,store,desktop,browser}/**/*.test.js'],
    },
    {
      ...shared,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/phone/**/*.test.js'],
      moduleNameMapper: { '\\.ttf$': '<rootDir>/test/support/font.js' },
    },
  ],
};
