import type { Lock, OwnerCheck } from '@/src/device/lock';
import { signal, type Signal } from './signal';

export interface LockStandIn extends Lock {
  /** How the phone's prompt ends. */
  outcome: Signal<OwnerCheck>;
  isHiddenInSwitcher: Signal<boolean>;
}

export function lockStandIn(): LockStandIn {
  const outcome = signal<OwnerCheck>('passed');
  const isHiddenInSwitcher = signal(false);
  return {
    outcome,
    isHiddenInSwitcher,
    checkOwner: async () => outcome.get(),
    setHiddenInSwitcher: async (isHidden) => isHiddenInSwitcher.set(isHidden),
  };
}
