import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cipher } from '../storage';

export const cipher: Cipher = {
  async newKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },
  async seal(key, text) {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await AESEncryptionKey.import(key, 'base64'));
    return sealed.combined('base64');
  },
  async open(key, sealed) {
    // Android's fromCombined takes only bytes, whatever its type says.
    const data = AESSealedData.fromCombined(toByteArray(sealed));
    return new TextDecoder().decode(await aesDecryptAsync(data, await AESEncryptionKey.import(key, 'base64')));
  },
};
