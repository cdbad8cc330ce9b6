import type { Demo } from './demo';

export function seedCare(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
