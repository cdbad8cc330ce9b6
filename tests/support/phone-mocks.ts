import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

configure({ asyncUtilTimeout: 15_000 });

// Answers from the real server arrive when they will, not inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The app's long timers, such as a query cache's expiry, must not keep the test run alive.
const longTimers = [];
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (run, delay, ...args) => {
  const timer = startTimer(run, delay, ...args);
  if (delay > 1000) longTimers.push(timer);
  return timer;
};
afterAll(() => longTimers.forEach(clearTimeout));
