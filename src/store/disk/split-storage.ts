import type { DataDevice } from '@/src/device/device';

// Android cannot read back a stored value of more than about 2 MB.
const MAX_PIECE_LENGTH = 400_000;
const PIECE_MARK = '#';
const LIST_MARK = '[';

export interface SplitStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  keys(): Promise<string[]>;
  removeUnder(prefix: string): Promise<void>;
}

/** Stores base64 text of any length. A long value goes in pieces, and its key holds the list of their keys. */
export function createSplitStorage({ storage, randomId }: DataDevice): SplitStorage {
  const keysWithPieces = new Set<string>();

  async function removeUnder(prefix: string, except: string[] = []): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix) && !except.includes(key));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  async function writePieces(key: string, value: string): Promise<string[]> {
    keysWithPieces.add(key);
    const pieceKeys: string[] = [];
    for (let start = 0; start < value.length; start += MAX_PIECE_LENGTH) {
      const pieceKey = `${key}${PIECE_MARK}${randomId()}`;
      await storage.setItem(pieceKey, value.slice(start, start + MAX_PIECE_LENGTH));
      pieceKeys.push(pieceKey);
    }
    return pieceKeys;
  }

  return {
    async read(key) {
      const stored = await storage.getItem(key);
      if (!stored?.startsWith(LIST_MARK)) return stored;
      keysWithPieces.add(key);
      const pieceKeys: string[] = JSON.parse(stored);
      return (await Promise.all(pieceKeys.map((pieceKey) => storage.getItem(pieceKey)))).join('');
    },
    // New pieces get new keys and the list is written last, so a write cut short leaves the old value whole.
    async write(key, value) {
      const pieceKeys = value.length > MAX_PIECE_LENGTH ? await writePieces(key, value) : [];
      await storage.setItem(key, pieceKeys.length > 0 ? JSON.stringify(pieceKeys) : value);
      if (keysWithPieces.has(key)) await removeUnder(key + PIECE_MARK, pieceKeys);
    },
    keys: async () => (await storage.getAllKeys()).filter((key) => !key.includes(PIECE_MARK)),
    removeUnder,
  };
}
