import { createStore, del, delMany, get, keys, set, type UseStore } from 'idb-keyval';
import type { SecureStore, Storage } from '@/src/device/storage';

// Session storage belongs to one tab, which makes each tab its own phone.
const phoneId = sessionStorage.getItem('phoneId') ?? crypto.randomUUID();
sessionStorage.setItem('phoneId', phoneId);

export function storeOfThisPhone(name: string): UseStore {
  return createStore(`halewise-${phoneId}-${name}`, name);
}

const values = storeOfThisPhone('values');
const secrets = storeOfThisPhone('secrets');

export const storage: Storage = {
  getItem: async (key) => (await get<string>(key, values)) ?? null,
  setItem: (key, value) => set(key, value, values),
  multiRemove: (removed) => delMany(removed, values),
  getAllKeys: () => keys<string>(values),
};

export const secureStore: SecureStore = {
  get: async (name) => (await get<string>(name, secrets)) ?? null,
  set: (name, value) => set(name, value, secrets),
  remove: (name) => del(name, secrets),
};
