import type { DataDevice } from '@/src/device/device';
import { SECRETS } from './secrets';
import { createSplitStorage } from './split-storage';

// The one value stored in the clear. Its absence marks a fresh install.
const FORMAT_KEY = 'format';
const FORMAT = '1';

/** The phone's encrypted storage of JSON values. Writes to one key land in the order they were made. */
export interface Vault {
  /** Throws when the key cannot be read. It makes a new key only on a fresh install. */
  unlock(): Promise<void>;
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  /** Resolves once the latest value given for this key is on disk. A write that failed is tried once more. */
  ensureWritten(key: string): Promise<void>;
  keysUnder(prefix: string): Promise<string[]>;
  removeUnder(prefix: string): Promise<void>;
  /** Throws everything away, so that the next `unlock` starts as a fresh install. */
  destroy(): Promise<void>;
}

export function createVault(device: DataDevice): Vault {
  const { storage, secureStore, cipher } = device;
  const disk = createSplitStorage(device);
  const writes = new Map<string, { value: unknown; done: Promise<void>; isOnDisk: boolean }>();
  let dataKey: string | null = null;

  async function install(): Promise<void> {
    // iOS keeps an app's secrets after the app is deleted.
    for (const name of Object.values(SECRETS)) await secureStore.remove(name);
    await secureStore.set(SECRETS.dataKey, await cipher.newKey());
    await storage.setItem(FORMAT_KEY, FORMAT);
  }

  function requireKey(): string {
    if (!dataKey) throw new Error('The key to the stored data could not be read');
    return dataKey;
  }

  // A write that had to wait stores the newest value, so a burst of changes reaches the disk once.
  async function storeNewest(key: string): Promise<void> {
    const newest = writes.get(key);
    if (!newest || newest.isOnDisk) return;
    await disk.write(key, await cipher.seal(requireKey(), JSON.stringify(newest.value)));
    newest.isOnDisk = true;
  }

  function write(key: string, value: unknown): Promise<void> {
    const store = (): Promise<void> => storeNewest(key);
    const done = (writes.get(key)?.done ?? Promise.resolve()).then(store, store);
    writes.set(key, { value, done, isOnDisk: false });
    return done;
  }

  return {
    async unlock() {
      if ((await storage.getAllKeys()).length === 0) await install();
      if ((await storage.getItem(FORMAT_KEY)) !== FORMAT) throw new Error('The stored data is in an unknown format');
      dataKey = await secureStore.get(SECRETS.dataKey);
      requireKey();
    },
    async read(key) {
      const sealed = await disk.read(key);
      return sealed === null ? null : JSON.parse(await cipher.open(requireKey(), sealed));
    },
    write,
    async ensureWritten(key) {
      await writes.get(key)?.done.catch(() => write(key, writes.get(key)?.value));
    },
    keysUnder: async (prefix) => (await disk.keys()).filter((key) => key.startsWith(prefix)),
    async removeUnder(prefix) {
      await Promise.allSettled([...writes.values()].map(({ done }) => done));
      await disk.removeUnder(prefix);
    },
    destroy: () => disk.removeUnder(''),
  };
}
