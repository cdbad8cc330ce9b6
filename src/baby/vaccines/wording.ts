import { isSameVaccine, wasGivenEarly, type CardDose } from '@halewise/core/baby/vaccine-card';
import { doseKey, SCHEDULE, VACCINES } from '@halewise/core/baby/vaccine-schedule';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';

const words = copy.baby.vaccines;

const SCHEDULED_NAMES = VACCINES.flatMap((vaccine) =>
  SCHEDULE[vaccine].map((_, place, doses) => ({
    key: doseKey(vaccine, place + 1),
    name: doses.length === 1 ? words.names[vaccine] : words.dose(words.names[vaccine], place + 1),
  })),
);

/** A vaccine that is not on the schedule has its name as its key. */
export function doseName(key: string): string {
  return SCHEDULED_NAMES.find((dose) => isSameVaccine(dose.key, key))?.name ?? key;
}

export function describeDose(dose: CardDose, format: (date: CalendarDate) => string): string {
  return joinDetails(
    words.details[dose.status](format(dose.givenOn ?? dose.dueOn)),
    wasGivenEarly(dose) && words.givenEarly,
  );
}

export function groupOf({ scheduled }: CardDose): string {
  return scheduled ? words.atAge(scheduled.age) : words.others;
}

/** "1 vaccine overdue", "3 vaccines due", or null when none is. */
export function describeOwed(card: CardDose[]): string | null {
  const overdue = card.filter(({ status }) => status === 'overdue').length;
  const due = card.filter(({ status }) => status === 'due').length;
  if (overdue > 0) return words.overdueCount(overdue);
  return due > 0 ? words.dueCount(due) : null;
}
