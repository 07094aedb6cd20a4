// Dates are tested on France's clock, with its two changes a year.
process.env.TZ = 'Europe/Paris';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  restoreMocks: true,
};

const onNode = (folder) => ({
  ...shared,
  displayName: folder,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/__tests__/${folder}/**/*.test.ts`],
});

const onPhone = (platform) => ({
  // The bottom sheet runs from its source, as on a phone: its prebuilt copy has no worklets.
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpPhone.ts'],
  testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
  // The preset's list, plus the bottom sheet.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
});

module.exports = {
  projects: [onNode('logic'), onPhone('ios'), onPhone('android'), onNode('server')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '500MB',
};
