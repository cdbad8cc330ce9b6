import { worstFirst } from '@halewise/core/drugs/interaction';
import type { ReviewInput } from '@halewise/core/drugs/review';
import {
  keptReview,
  standingFindings,
  withCheckStatus,
  type MyMedicine,
} from '@halewise/core/my-medicines/kept-review';
import { isMoreThanWeekly } from '@halewise/core/my-medicines/weekly';
import { currentMedicines } from '@halewise/core/reminders/current-medicines';
import { reminderLog, type Reminder } from '@halewise/core/reminders/reminder';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { selectMaternityStatus } from '@/src/alerts/maternal';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import { defineLocalValue, selectLocalValue } from '@/src/store/local-values';
import { allEntries, selectMonths } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';
import { withNames, type NamedFinding } from '../findings/named-finding';
import { selectHealthProfile } from '../profile/health-profile';

export const FINDINGS_URL = '/medicines?view=interactions';

export const lastReview = defineLocalValue('medicineReview', keptReview.nullable(), null);

/** The ids of the major findings that the person has said they have read. */
export const readFindings = defineLocalValue('readFindings', z.array(z.string()), []);

export interface MyReview {
  medicines: MyMedicine[];
  /** Worst first. */
  findings: NamedFinding[];
  checkedAt: string | undefined;
}

const selectReminders = createSelector((state: AppState) => selectMonths(state, reminderLog), allEntries<Reminder>);

export const selectLastReview = createSelector(
  (state: AppState) => state.local,
  (local) => selectLocalValue({ local }, lastReview),
);

/** All that a review of the person's medicines depends on. */
export const selectReviewInput = createSelector(
  (state: AppState) => selectReminders(state),
  (state: AppState) => selectHealthProfile(state),
  selectMaternityStatus,
  (_state: AppState, today: CalendarDate) => today,
  (reminders, { allergies, conditions }, { isPregnant, isBreastfeeding }, today): ReviewInput => ({
    medicines: currentMedicines(reminders, today).map(({ id, name, drugId }) => ({
      key: id,
      name,
      drugId: drugId || null,
    })),
    allergies,
    conditions,
    isPregnant,
    isBreastfeeding,
  }),
);

function weeklyFindings(medicines: MyMedicine[], reminders: Reminder[]): NamedFinding[] {
  const { title, note, advice } = copy.drugs.weekly;
  const frequent = new Set(reminders.filter(isMoreThanWeekly).map(({ id }) => id));
  return medicines
    .filter(({ key, drug }) => drug?.isWeekly && frequent.has(key))
    .map(({ key, name }) => ({
      kind: 'weekly',
      severity: 'major',
      keys: [key],
      names: [name],
      ingredients: [],
      note: `${title(name)}. ${note}`,
      advice,
      source: null,
    }));
}

export const selectMyReview = createSelector(
  selectReviewInput,
  (state: AppState) => selectLastReview(state),
  (state: AppState) => selectReminders(state),
  (input, kept, reminders): MyReview => {
    const medicines = withCheckStatus(input, kept);
    const findings = [...weeklyFindings(medicines, reminders), ...withNames(standingFindings(input, kept), medicines)];
    return { medicines, findings: findings.sort(worstFirst), checkedAt: kept?.checkedAt };
  },
);

/** The person's current medicines and what is known about them. It needs no connection. */
export function useMyReview(): MyReview {
  const today = useToday();
  return useAppSelector((state) => selectMyReview(state, today));
}
