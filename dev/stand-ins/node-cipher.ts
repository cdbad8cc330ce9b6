import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Cipher } from '@/src/device/storage';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Real AES-GCM, laid out as on the phone: nonce, text, tag. */
export const nodeCipher: Cipher = {
  newKey: async () => randomBytes(32).toString('base64'),
  async seal(key, text) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
    return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
  },
  async open(key, sealed) {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]).toString();
  },
};
