// Calendar dates depend on the time zone. Workers inherit it from this process.
process.env.TZ = 'America/Sao_Paulo';

function createProject(platform, testFilePattern) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile'],
    testMatch: [`<rootDir>/mobile/tests/**/${testFilePattern}`],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/mobile/tests/support/nativeModuleMocks.ts'],
  };
}

module.exports = {
  projects: [createProject('android', '*.test.{ts,tsx}'), createProject('ios', '*.platforms.test.{ts,tsx}')],
  // The first test of a file loads every route, which is slow while the transform cache is cold.
  testTimeout: 180_000,
};
