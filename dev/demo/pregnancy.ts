import type { Demo } from './demo';

export function seedPregnancy(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
