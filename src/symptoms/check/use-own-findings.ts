import { personalFindings, readingsCountFrom } from '@halewise/core/symptoms/personal-findings';
import type { Finding } from '@halewise/core/symptoms/symptom';
import { localDate } from '@halewise/core/time/calendar';
import { healthProfileLog } from '@halewise/core/users/health-profile';
import { vitalLog } from '@halewise/core/vitals/reading';
import { selectMaternityStatus } from '@/src/alerts/maternal';
import { useNow } from '@/src/device/use-now';
import { useAppSelector } from '@/src/store/hooks';
import { useEntries, useEntriesBetween } from '@/src/store/logs/hooks';

/** What this phone knows about its owner, including entries that the server has not had yet. */
export function useOwnFindings(): Finding[] {
  const now = useNow();
  const records = {
    maternity: useAppSelector((state) => selectMaternityStatus(state, localDate(now))),
    readings: useEntriesBetween(vitalLog, readingsCountFrom(now), now.toISOString()),
    profiles: useEntries(healthProfileLog),
  };
  return personalFindings(records, now);
}
