import type { Demo } from './demo';

export function seedAmbulance(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
