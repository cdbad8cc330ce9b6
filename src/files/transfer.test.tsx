import { File } from 'expo-file-system';
import { scratch } from '@/src/device/native/files/scratch';
import { downloadWhole } from './transfer';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Directory: jest.fn(() => ({ create: jest.fn() })),
  Paths: {},
}));

const services = { device: { files: { scratch } }, http: { baseUrl: '', authHeaders: () => ({}) } };

test.each([
  ['response has status 429', 'too many for now'],
  ['response has status: 401', 'Sign in again'],
  ['response has status 404', 'withdrawn or deleted'],
  ['The network connection was lost', 'cannot be reached'],
])('a download that fails with "%s" says "%s"', async (cause, words) => {
  File.downloadFileAsync.mockRejectedValue(new Error(cause));

  await expect(downloadWhole(services, '/me/export')).rejects.toThrow(words);
});
