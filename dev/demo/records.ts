import type { Demo } from './demo';

export function seedRecords(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
