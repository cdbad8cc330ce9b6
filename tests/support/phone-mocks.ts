import { globalAgent } from 'node:http';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

configure({ asyncUtilTimeout: 15_000 });

// React records a stack for every element, which is slow at Jest's depth of 100. This is Node's own.
Error.stackTraceLimit = 10;

// Answers from the real server arrive when they will, not inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A connection that stayed open for the next test file would keep this one's whole app in memory.
afterAll(() => globalAgent.destroy());
