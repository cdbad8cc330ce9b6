import type { Slot } from '@halewise/core/care/slot';
import { SECOND_MS } from '@halewise/core/time/durations';
import { useEffect, useEffectEvent, useState } from 'react';
import { useHoldSlotMutation, useReleaseSlotMutation } from '@/src/api/care';
import { useDevice } from '@/src/device/context';

interface HeldSlot {
  slot: Slot;
  /** By this phone's clock, in milliseconds. */
  endsAt: number;
}

/** The slot that the patient holds. Leaving the screen gives it back. */
export function useHold(): [HeldSlot | null, (slot: Slot) => Promise<void>] {
  const device = useDevice();
  const [held, setHeld] = useState<HeldSlot | null>(null);
  const [holdSlot] = useHoldSlotMutation();
  const [releaseSlot] = useReleaseSlotMutation();

  // If this never arrives, the hold runs out by itself.
  const giveBack = useEffectEvent(() => held && releaseSlot(held.slot.id));
  useEffect(() => () => void giveBack(), []);

  async function hold(slot: Slot): Promise<void> {
    const askedAt = device.now().getTime();
    const { secondsLeft } = await holdSlot(slot.id).unwrap();
    setHeld({ slot, endsAt: askedAt + secondsLeft * SECOND_MS });
  }

  return [held, hold];
}
