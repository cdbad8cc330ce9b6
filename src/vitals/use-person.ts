import type { Person } from '@halewise/core/vitals/judge';
import { selectPersonOn } from '@/src/alerts/person';
import { useToday } from '@/src/device/use-now';
import { useAppSelector } from '@/src/store/hooks';

export function usePersonToday(): Person {
  const today = useToday();
  return useAppSelector((state) => selectPersonOn(state, today));
}
