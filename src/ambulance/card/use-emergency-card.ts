import {
  emergencyContactLog,
  MAX_CARD_LINES,
  recentAlerts,
  type EmergencyCard,
  type EmergencyContact,
} from '@halewise/core/ambulance/emergency-card';
import { currentMedicines } from '@halewise/core/reminders/current-medicines';
import { reminderLog } from '@halewise/core/reminders/reminder';
import { addDays, addMonths, localDate, wholeYearsBetween } from '@halewise/core/time/calendar';
import { vitalLog } from '@halewise/core/vitals/reading';
import { selectMaternityStatus } from '@/src/alerts/maternal';
import { alertTitle } from '@/src/alerts/wording';
import { useNow } from '@/src/device/use-now';
import { selectHealthProfile } from '@/src/drugs/profile/health-profile';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useAppSelector, useUser } from '@/src/store/hooks';
import { useEntries, useEntriesBetween } from '@/src/store/logs/hooks';

export function useEmergencyContact(): EmergencyContact | null {
  return useEntries(emergencyContactLog).at(-1)?.contact ?? null;
}

/** Gathered from what is on this phone, so it needs no connection. */
export function useEmergencyCard(): EmergencyCard {
  const now = useNow();
  const today = localDate(now);
  const { birthDate, sex, bloodGroup } = useUser();
  const { allergies, conditions, otherConditions } = useAppSelector(selectHealthProfile);
  const { weeksPregnant } = useAppSelector((state) => selectMaternityStatus(state, today));
  const medicines = currentMedicines(useEntries(reminderLog), today).slice(0, MAX_CARD_LINES);
  const lateReadings = useEntriesBetween(vitalLog, addMonths(today, -1), addDays(today, 2));

  return {
    ageYears: birthDate ? wholeYearsBetween(birthDate, today) : null,
    sex,
    bloodGroup,
    allergies: allergies.map(({ name }) => name),
    conditions: conditions.map((condition) => copy.drugs.conditions[condition]).concat(otherConditions || []),
    medicines: medicines.map(({ name, dose }) => joinDetails(name, dose)),
    weeksPregnant,
    alerts: recentAlerts(lateReadings, now).map((alert) => ({ title: alertTitle(alert), takenAt: alert.takenAt })),
    contact: useEmergencyContact(),
  };
}
