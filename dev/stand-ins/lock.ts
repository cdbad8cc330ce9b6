import type { Lock } from '@/src/device/lock';

export type LockStandIn = Lock;

export function lockStandIn(): LockStandIn {
  return {};
}
