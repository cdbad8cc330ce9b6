import type { Demo } from './demo';

export function seedToilets(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
