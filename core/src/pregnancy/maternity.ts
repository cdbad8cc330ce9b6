import type { Baby } from '../baby/baby';
import { addDays, addMonths, daysBetween, type CalendarDate } from '../time/calendar';
import { firstDayOfWeek, gestationalAge } from './gestation';
import { lastRecorded, type Feeding } from './postnatal-check';
import { activePregnancy, endOf, type Pregnancy } from './pregnancy';

/** WHO's postnatal period. */
export const POSTNATAL_DAYS = 42;
// WHO advises breastfeeding to two years. An answer older than that says nothing about today.
const FEEDING_HOLDS_MONTHS = 24;

export interface FeedingRecord {
  date: CalendarDate;
  editedAt: string;
  feeding?: Feeding;
}

export interface MaternityRecords {
  pregnancies: readonly Pregnancy[];
  babies: readonly Baby[];
  /** Postnatal checks and changes of feeding, in any order. */
  feedings: readonly FeedingRecord[];
}

export type BirthRecords = Omit<MaternityRecords, 'feedings'>;

/** Both days are included. `to` is null while the pregnancy goes on. */
export interface MaternalPeriod {
  from: CalendarDate;
  to: CalendarDate | null;
}

export interface MaternityStatus {
  isPregnant: boolean;
  /** Completed weeks; null when she is not pregnant. */
  weeksPregnant: number | null;
  gaveBirthInLastYear: boolean;
  /** Since the last pregnancy ended, in a birth or otherwise; null when none has. */
  daysSincePregnancy: number | null;
  isBreastfeeding: boolean;
}

/** When the maternal limits apply: each pregnancy and the 42 days after it, even if only the birth was entered. */
export function maternalPeriods({ pregnancies, babies }: BirthRecords): MaternalPeriod[] {
  const tracked = pregnancies.map((pregnancy) => ({ from: pregnancy.lmpDate, end: endOf(pregnancy) }));
  const born = babies
    .filter(({ ownerGaveBirth }) => ownerGaveBirth)
    .map(({ birthDate, dueDate }) => ({ from: firstDayOfWeek(dueDate ?? birthDate, 0), end: birthDate }));
  return [...tracked, ...born].map(({ from, end }) => ({ from, to: end && addDays(end, POSTNATAL_DAYS) }));
}

export function isMaternalOn(periods: readonly MaternalPeriod[], date: CalendarDate): boolean {
  return periods.some(({ from, to }) => from <= date && (to === null || date <= to));
}

/** Whether a pregnancy ended without a birth in the last 42 days. */
export function isAfterRecentLoss(pregnancies: readonly Pregnancy[], today: CalendarDate): boolean {
  const ended = pregnancies.filter(({ status }) => status === 'ended');
  return isMaternalOn(maternalPeriods({ pregnancies: ended, babies: [] }), today);
}

const latest = (dates: CalendarDate[]): CalendarDate | undefined => [...dates].sort().at(-1);

function lastBirthDate({ pregnancies, babies }: BirthRecords): CalendarDate | undefined {
  return latest([
    ...pregnancies.flatMap((pregnancy) => (pregnancy.status === 'delivered' && pregnancy.deliveryDate) || []),
    ...babies.flatMap(({ ownerGaveBirth, birthDate }) => (ownerGaveBirth ? birthDate : [])),
  ]);
}

/** The feeding that she last recorded, unless that was over two years ago or for an earlier baby. */
export function currentFeeding(records: MaternityRecords, today: CalendarDate): Feeding | undefined {
  const since = lastBirthDate(records) ?? '';
  const current = records.feedings.filter(
    ({ date, feeding }) => feeding && date >= since && addMonths(date, FEEDING_HOLDS_MONTHS) >= today,
  );
  return lastRecorded(current)?.feeding;
}

export function maternityStatus(records: MaternityRecords, today: CalendarDate): MaternityStatus {
  const active = activePregnancy(records.pregnancies);
  const lastBirth = lastBirthDate(records);
  const lastEnd = latest([lastBirth, ...records.pregnancies.map(endOf)].flatMap((date) => date ?? []));
  const feeding = currentFeeding(records, today);
  return {
    isPregnant: active !== undefined,
    weeksPregnant: active ? gestationalAge(active.dueDate, today).weeks : null,
    gaveBirthInLastYear: lastBirth !== undefined && addMonths(lastBirth, 12) >= today,
    daysSincePregnancy: lastEnd ? Math.max(0, daysBetween(lastEnd, today)) : null,
    isBreastfeeding: feeding === 'breast' || feeding === 'mixed',
  };
}
