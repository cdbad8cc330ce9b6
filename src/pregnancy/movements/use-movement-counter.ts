import { id, instant } from '@halewise/core/contracts/fields';
import { COUNT_WITHIN_MS, movementLog, MOVEMENTS_TO_COUNT, type Counted } from '@halewise/core/pregnancy/movements';
import { HOUR_MS } from '@halewise/core/time/durations';
import { z } from 'zod';
import { useLocalValue, useServices } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';

const ABANDONED_AFTER_MS = 10 * HOUR_MS;

const runningCount = defineLocalValue(
  'movementCount',
  z.object({ id, pregnancyId: id, startedAt: instant, endedAt: instant.nullable(), movements: z.number() }).nullable(),
  null,
);

export interface MovementCounter {
  /** The count under way, as it would stand if it ended now. */
  count: Counted | null;
  /** She has stopped counting, and has yet to say how the movements felt. */
  isFinished: boolean;
  start(): void;
  addMovement(): void;
  undoMovement(): void;
  finish(): void;
  cancel(): void;
  /** Saves her answer with the count, or alone when she is not counting. */
  record(feelsChanged: boolean): Promise<void>;
}

/** A count is kept on the phone while it runs, so it survives the app closing. */
export function useMovementCounter(pregnancyId: string, now: Date): MovementCounter {
  const { device, logs } = useServices();
  const [stored, setStored] = useLocalValue(runningCount);
  // A count left open yesterday says nothing about today, and must not date a worry that she reports now.
  const isCurrent =
    stored?.pregnancyId === pregnancyId && now.getTime() - Date.parse(stored.startedAt) < ABANDONED_AFTER_MS;
  const running = isCurrent ? stored : null;

  function countAt(moment: Date): Counted {
    const startedAt = running?.startedAt ?? moment.toISOString();
    const elapsedMs = Math.min(Math.max(0, moment.getTime() - Date.parse(startedAt)), COUNT_WITHIN_MS);
    const endedAt = running?.endedAt ?? new Date(Date.parse(startedAt) + elapsedMs).toISOString();
    return { startedAt, endedAt, movements: running?.movements ?? 0, feelsChanged: false };
  }

  function changeBy(step: number): void {
    if (!running) return;
    const movements = Math.max(0, running.movements + step);
    setStored({
      ...running,
      movements,
      endedAt: movements < MOVEMENTS_TO_COUNT ? null : countAt(device.now()).endedAt,
    });
  }

  return {
    count: running && countAt(now),
    isFinished: Boolean(running?.endedAt),
    start: () =>
      setStored({
        id: device.randomId(),
        pregnancyId,
        startedAt: device.now().toISOString(),
        endedAt: null,
        movements: 0,
      }),
    addMovement() {
      device.vibrate('success');
      changeBy(1);
    },
    undoMovement: () => changeBy(-1),
    finish: () => setStored(running && { ...running, endedAt: countAt(device.now()).endedAt }),
    cancel: () => setStored(null),
    record(feelsChanged) {
      setStored(null);
      const entry = { id: running?.id ?? device.randomId(), pregnancyId, ...countAt(device.now()), feelsChanged };
      return logs.save(movementLog, entry);
    },
  };
}
