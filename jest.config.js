const APP_SOURCE_PATTERN = '^(?!.*node_modules).*/(app|src)/.*\\.tsx?$';
const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

const createBabelTransform = (caller) => [
  'babel-jest',
  {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'jest', ...caller },
  },
];

const createPlatformProject = (platform, testDirectories) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    // Builds apply the React Compiler to app source only.
    [APP_SOURCE_PATTERN]: createBabelTransform({ platform, supportsReactCompiler: true }),
    '\\.[jt]sx?$': createBabelTransform({ platform }),
  },
  resolver: 'react-native-worklets/jest/resolver',
  // Resolves the package's "react-native" entry points, as Metro does. In its CommonJS build the
  // worklets Babel plugin does not detect the gesture callbacks.
  moduleNameMapper: {
    '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${GESTURE_HANDLER_SOURCE}/components/$1`,
  },
  // expo-font imports expo-asset without declaring it, and npm may nest that package under expo.
  modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/screenSetup.ts'],
  testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/*.test.{ts,tsx}`),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/support/zoneEnvironment.js',
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
      testMatch: ['<rootDir>/test/{domain,store,native-config}/**/*.test.ts'],
    },
    createPlatformProject('ios', ['screens', 'phone', 'phone/ios']),
    createPlatformProject('android', ['phone', 'phone/android']),
  ],
};
