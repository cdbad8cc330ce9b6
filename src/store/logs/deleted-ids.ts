import type { Vault } from '../disk/vault';

const KEY = 'deleted';

/** The ids that the server has said are deleted. A server restored from a backup may offer them again. */
export interface DeletedIds {
  load(): Promise<void>;
  has(id: string): boolean;
  add(ids: string[]): Promise<void>;
  clear(): Promise<void>;
}

export function createDeletedIds(vault: Vault): DeletedIds {
  let known = new Set<string>();
  return {
    async load() {
      known = new Set(await vault.read<string[]>(KEY));
    },
    has: (id) => known.has(id),
    async add(ids) {
      if (ids.every((id) => known.has(id))) return;
      const all = new Set([...known, ...ids]);
      await vault.write(KEY, [...all]);
      known = all;
    },
    async clear() {
      known = new Set();
      await vault.removeUnder(KEY);
    },
  };
}
