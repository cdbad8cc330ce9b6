import { contraction, type Contraction } from '@halewise/core/pregnancy/contractions';
import { z } from 'zod';
import { useDevice } from '@/src/device/context';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';

const MAX_KEPT = 200;

const timedContractions = defineLocalValue(
  'contractions',
  z.object({ pregnancyId: z.string(), contractions: z.array(contraction) }).nullable(),
  null,
);

export interface ContractionTimer {
  /** Oldest first. */
  contractions: Contraction[];
  isRunning: boolean;
  start(): void;
  stop(): void;
  remove(one: Contraction): void;
  clear(): void;
}

/** Only the moments of starting and stopping are stored, so the timer needs no running app. */
export function useContractionTimer(pregnancyId: string): ContractionTimer {
  const device = useDevice();
  const [stored, setStored] = useLocalValue(timedContractions);
  const contractions = stored?.pregnancyId === pregnancyId ? stored.contractions : [];
  const keep = (changed: Contraction[]): void => setStored({ pregnancyId, contractions: changed.slice(-MAX_KEPT) });
  const now = (): string => device.now().toISOString();

  return {
    contractions,
    isRunning: contractions.at(-1)?.endedAt === null,
    start: () => keep([...contractions, { startedAt: now(), endedAt: null }]),
    stop: () => keep(contractions.map((one) => ({ ...one, endedAt: one.endedAt ?? now() }))),
    remove: (removed) => keep(contractions.filter(({ startedAt }) => startedAt !== removed.startedAt)),
    clear: () => setStored(null),
  };
}
