import { appointment } from '@halewise/core/care/appointment';
import { useEffect } from 'react';
import { z } from 'zod';
import { useAppointmentsInfiniteQuery } from '@/src/api/appointments';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';
import { KEPT_FRESH } from './polling';

const knownVisit = appointment
  .pick({ id: true, start: true, date: true, time: true, status: true, doctorName: true })
  .extend({ facility: z.object({ name: z.string() }) });
export type KnownVisit = z.infer<typeof knownVisit>;

/** The upcoming visits as last heard from the server, kept so that Home and the reminders work offline. */
export const knownVisits = defineLocalValue('knownVisits', z.array(knownVisit), []);

/** The known visits, which follow the server for as long as the screen is mounted. */
export function useKnownVisits(): KnownVisit[] {
  const [visits, setVisits] = useLocalValue(knownVisits);
  const awaitsAnswer = visits.some(({ status }) => status === 'requested');
  const { data } = useAppointmentsInfiniteQuery('upcoming', awaitsAnswer ? KEPT_FRESH : undefined);
  useEffect(() => {
    if (data) setVisits(knownVisits.contract.parse(data.pages.flatMap(({ items }) => items)));
  }, [data, setVisits]);
  return visits;
}
