import type { SecureStore } from '@/src/device/storage';
import { SECRETS } from '../disk/secrets';

/** The session token: in the secure store, with a copy in memory for each request. */
export interface TokenHolder {
  current(): string | null;
  load(): Promise<void>;
  keep(token: string): Promise<void>;
  /** Stops its use at once, and leaves it stored. */
  forget(): void;
  drop(): Promise<void>;
}

export function createTokenHolder(secureStore: SecureStore): TokenHolder {
  let current: string | null = null;
  return {
    current: () => current,
    async load() {
      current = await secureStore.get(SECRETS.token);
    },
    async keep(token) {
      await secureStore.set(SECRETS.token, token);
      current = token;
    },
    forget() {
      current = null;
    },
    async drop() {
      current = null;
      await secureStore.remove(SECRETS.token);
    },
  };
}
