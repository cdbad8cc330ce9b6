// Babel takes over a minute on these for each platform, and esbuild a few seconds.
const FOR_ESBUILD = [
  'expo-router',
  'react-native-(calendars|gesture-handler|reanimated|screens|svg|worklets)',
  'lucide-react-native',
  'standard-navigation',
  'victory-[a-z-]+',
  'immer',
  'react-redux',
  '@reduxjs',
  'uuid',
];
const FOR_BABEL = ['(jest-)?react-native', '@react-native', 'expo', '@expo', 'nativewind'];

function project(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    transform: {
      [`/node_modules/(${FOR_ESBUILD.join('|')})/.+\\.(m?js|tsx?)$`]: [
        '<rootDir>/tests/support/library-transform.js',
        { platform },
      ],
      // As for the phone's Hermes, classes and async functions are left as they are.
      '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...FOR_ESBUILD, ...FOR_BABEL].join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/dev/preview/dist'],
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'String'],
    // renderRouter fakes timers for a moment, and clearing a fake immediate afterwards stalls Node's real ones.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] },
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone-mocks.ts', '<rootDir>/tests/support/phone-time.ts'],
  };
}

const acceptance = '<rootDir>/tests/acceptance/*.test.tsx';

module.exports = {
  globalSetup: '<rootDir>/tests/support/phone-setup.ts',
  globalTeardown: '<rootDir>/tests/support/phone-teardown.ts',
  // Jest would keep a core spare, but these tests often wait for the server or a poll.
  maxWorkers: '100%',
  testTimeout: 90_000,
  projects: [project('ios', [acceptance, '<rootDir>/src/**/*.test.{ts,tsx}']), project('android', [acceptance])],
};
