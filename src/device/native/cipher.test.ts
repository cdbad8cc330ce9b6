import { aesDecryptAsync } from 'expo-crypto';
import { cipher } from './cipher';

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromCombined: ({ length }) => ({ combinedSize: length, ivSize: 12, tagSize: 16 }) },
}));

test('the zeros that an older Android leaves after a decrypted text are dropped', async () => {
  const sealed = Buffer.alloc(12 + '{}'.length + 16).toString('base64');
  aesDecryptAsync.mockResolvedValue(Uint8Array.from(Buffer.from('{}' + '\0'.repeat(16))));

  expect(await cipher.open('key', sealed)).toBe('{}');
});
