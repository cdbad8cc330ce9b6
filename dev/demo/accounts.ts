import type { Demo } from './demo';

export function seedAccounts(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
