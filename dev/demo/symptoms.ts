import type { Demo } from './demo';

export function seedSymptoms(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
