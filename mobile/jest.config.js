const ADAPTER_TESTS = '<rootDir>/src/lib/**/*.test.ts';
const SCREEN_TESTS = '<rootDir>/src/**/*.test.tsx';
const LOGGING_SETUP = '<rootDir>/test/setUpLogging.ts';

// Tests assert formatted dates.
process.env.TZ = 'UTC';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro reads this entry from source. Its CommonJS build cannot be compiled into worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [LOGGING_SETUP, '<rootDir>/test/setUpPlatform.ts'],
    testMatch: [ADAPTER_TESTS, SCREEN_TESTS],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'domain',
      rootDir: __dirname,
      testMatch: ['<rootDir>/{src,plugins}/**/*.test.ts'],
      setupFilesAfterEnv: [LOGGING_SETUP],
      testPathIgnorePatterns: ['<rootDir>/src/lib/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
