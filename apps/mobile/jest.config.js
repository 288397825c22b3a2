// Screens run twice, once as each phone, against the fake server in test/.
const phone = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|nativewind|gifted-charts)',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  testEnvironmentOptions: { globalsCleanup: 'off' },
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  globalSetup: '<rootDir>/test/jest/compile-styles.js',
  testTimeout: 120_000,
};
