import type { Baby } from '../baby/baby';
import { daysBetween, type CalendarDate } from '../time/calendar';
import { POSTNATAL_DAYS, type BirthRecords } from './maternity';
import type { PostnatalCheck } from './postnatal-check';

// Twins can arrive days apart; two pregnancies cannot end this close together.
const SAME_BIRTH_WITHIN_DAYS = 90;

/** One time that she gave birth, to one baby or several. */
export interface Birth {
  /** The pregnancy's id, or the first baby's when only the birth was entered. */
  id: string;
  pregnancyId: string | null;
  date: CalendarDate;
  babies: Baby[];
}

/** Her births, oldest first. The babies must come oldest first too. */
export function birthsOf({ pregnancies, babies }: BirthRecords): Birth[] {
  const births = pregnancies.flatMap(({ id, status, deliveryDate }): Birth[] =>
    status === 'delivered' && deliveryDate ? [{ id, pregnancyId: id, date: deliveryDate, babies: [] }] : [],
  );
  for (const baby of babies.filter(({ ownerGaveBirth }) => ownerGaveBirth)) {
    const birth = births.find(({ date }) => Math.abs(daysBetween(date, baby.birthDate)) <= SAME_BIRTH_WITHIN_DAYS);
    if (birth) birth.babies.push(baby);
    else births.push({ id: baby.id, pregnancyId: null, date: baby.birthDate, babies: [baby] });
  }
  return births.sort((a, b) => daysBetween(b.date, a.date));
}

/** The birth that a check followed: that of its pregnancy, or else the last one before it. */
export function birthOfCheck(births: Birth[], { pregnancyId, date }: PostnatalCheck): Birth | undefined {
  // A corrected birth date can leave a check a little before its birth.
  const lastBefore = births.findLast((birth) => daysBetween(date, birth.date) <= SAME_BIRTH_WITHIN_DAYS);
  return births.find(({ id }) => id === pregnancyId) ?? lastBefore;
}

/** The checks after a birth of which this baby is the only record. */
export function checksRestingOn(babyId: string, births: Birth[], checks: readonly PostnatalCheck[]): PostnatalCheck[] {
  const birth = births.find(({ id, babies }) => id === babyId && babies.length === 1);
  return birth ? checks.filter((check) => birthOfCheck(births, check) === birth) : [];
}

/** A birth in the last 42 days, unless she has deleted its babies' records or asked for them to be kept quiet. */
export function recentBirth(births: Birth[], today: CalendarDate): Birth | undefined {
  return births.findLast(
    ({ date, babies }) => daysBetween(date, today) <= POSTNATAL_DAYS && babies.some(({ isQuiet }) => !isQuiet),
  );
}
