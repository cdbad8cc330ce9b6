import { aesDecryptAsync } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { cipher } from './cipher';
import { watchConnection } from './connection';

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromCombined: ({ length }) => ({ combinedSize: length, ivSize: 12, tagSize: 16 }) },
}));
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

test('the zeros that an older Android leaves after a decrypted text are dropped', async () => {
  const sealed = Buffer.alloc(12 + '{}'.length + 16).toString('base64');
  aesDecryptAsync.mockResolvedValue(Uint8Array.from(Buffer.from('{}' + '\0'.repeat(16))));

  expect(await cipher.open('key', sealed)).toBe('{}');
});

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
