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
    const bytes = await aesDecryptAsync(data, await AESEncryptionKey.import(key, 'base64'));
    // expo-crypto hands over Android's whole output buffer, which older versions make longer than the text.
    return new TextDecoder().decode(bytes.slice(0, data.combinedSize - data.ivSize - data.tagSize));
  },
};
