import type { Demo } from './demo';

export function seedReminders(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
