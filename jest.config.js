const screens = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.{ts,tsx}`),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
      testMatch: ['<rootDir>/test/{domain,store,native-config}/**/*.test.ts'],
    },
    screens('ios', ['screens', 'phone']),
    screens('android', ['phone']),
  ],
};
