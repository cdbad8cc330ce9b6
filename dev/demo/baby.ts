import type { Demo } from './demo';

export function seedBaby(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
