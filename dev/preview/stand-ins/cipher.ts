import { fromByteArray, toByteArray } from 'base64-js';
import type { Cipher } from '@/src/device/storage';

const IV_BYTES = 12;

const bytesOf = (base64: string): Uint8Array<ArrayBuffer> => Uint8Array.from(toByteArray(base64));
const importKey = (key: string): Promise<CryptoKey> =>
  crypto.subtle.importKey('raw', bytesOf(key), 'AES-GCM', false, ['encrypt', 'decrypt']);

export const cipher: Cipher = {
  newKey: () => Promise.resolve(fromByteArray(crypto.getRandomValues(new Uint8Array(32)))),
  async seal(key, text) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
    const sealed = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      await importKey(key),
      new TextEncoder().encode(text),
    );
    return fromByteArray(iv) + fromByteArray(new Uint8Array(sealed));
  },
  async open(key, sealed) {
    const bytes = bytesOf(sealed);
    const algorithm = { name: 'AES-GCM', iv: bytes.slice(0, IV_BYTES) };
    const opened = await crypto.subtle.decrypt(algorithm, await importKey(key), bytes.slice(IV_BYTES));
    return new TextDecoder().decode(new Uint8Array(opened));
  },
};
