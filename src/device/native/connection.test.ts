import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { watchConnection } from './connection';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { NONE: 'NONE' },
}));

const [, changeAppState] = AppState.addEventListener.mock.lastCall;
const settled = () => new Promise((resolve) => setTimeout(resolve));

async function reportsFrom(state) {
  getNetworkStateAsync.mockResolvedValue(state);
  const reports = [];
  watchConnection((isOnline) => reports.push(isOnline));
  await settled();
  return reports;
}

test('a network of an unknown kind counts as a connection', async () => {
  expect(await reportsFrom({ type: 'UNKNOWN', isConnected: false })).toEqual([true]);
});

test('a connection that came back unreported is found on the return to the front', async () => {
  const reports = await reportsFrom({ type: 'NONE', isConnected: false });
  getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true });

  changeAppState('active');
  await settled();

  expect(reports).toEqual([false, true]);
});
