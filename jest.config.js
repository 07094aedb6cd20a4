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
  moduleNameMapper: shared.moduleNameMapper,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpPhone.ts'],
  testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
  clearMocks: true,
});

module.exports = {
  projects: [onNode('logic'), onPhone('ios'), onPhone('android'), onNode('server')],
  testTimeout: 120_000,
};
