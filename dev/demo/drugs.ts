import type { Demo } from './demo';

export function seedDrugs(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
