import { localDate } from '@halewise/core/time/calendar';
import type { Reading } from '@halewise/core/vitals/reading';
import { useAppSelector } from '@/src/store/hooks';
import { selectIsMaternalOn } from './maternal';

export function useWasMaternalAt({ takenAt }: Reading): boolean {
  return useAppSelector((state) => selectIsMaternalOn(state, localDate(new Date(takenAt))));
}
