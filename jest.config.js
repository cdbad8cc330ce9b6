const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  'victory',
  'immer',
  'react-redux',
  '@reduxjs',
  'uuid',
];

function project(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/dev/preview/dist'],
    // renderRouter fakes timers for a moment, and clearing a fake immediate afterwards stalls Node's real ones.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] },
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone-mocks.ts'],
  };
}

const acceptance = '<rootDir>/tests/acceptance/*.test.tsx';

module.exports = {
  globalSetup: '<rootDir>/tests/support/phone-setup.ts',
  globalTeardown: '<rootDir>/tests/support/phone-teardown.ts',
  testTimeout: 90_000,
  projects: [project('ios', [acceptance, '<rootDir>/src/**/*.test.{ts,tsx}']), project('android', [acceptance])],
};
