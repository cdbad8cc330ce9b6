import { addDays, daysBetween, type CalendarDate } from '../time/calendar';
import type { GrowthEntry } from './growth-entry';
import type { Vaccination } from './vaccination';
import { dateAfter, doseKey, SCHEDULE, VACCINES, type Span, type Vaccine } from './vaccine-schedule';

const OVERDUE_AFTER_DAYS = 14;

export type DoseStatus = 'given' | 'notNeeded' | 'optional' | 'overdue' | 'due' | 'later';

export interface CardDose {
  /** The schedule's key, or the name of a vaccine that is not on it. */
  key: string;
  scheduled: { vaccine: Vaccine; number: number; age: Span } | null;
  status: DoseStatus;
  dueOn: CalendarDate;
  /** By the minimum age, and the minimum gap after the last dose that was given. */
  earliestOn: CalendarDate;
  givenOn: CalendarDate | null;
}

export interface VaccineRecords {
  vaccinations: readonly Vaccination[];
  growthEntries: readonly GrowthEntry[];
}

type Noted = Pick<Vaccination, 'vaccine' | 'givenOn' | 'plannedOn' | 'isNotNeeded'>;
type Notes = Map<string, Noted>;

const later = (a: CalendarDate, b?: CalendarDate | null): CalendarDate => (b && b > a ? b : a);

export function isSameVaccine(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}

/** What is noted of each vaccine, by its name in lower case, whether it was ticked alone or with a growth entry. */
function notesOf({ vaccinations, growthEntries }: VaccineRecords): Notes {
  const notes: Notes = new Map(vaccinations.map((noted) => [noted.vaccine.toLowerCase(), noted]));
  for (const { date, vaccines = [] } of growthEntries) {
    for (const vaccine of vaccines) {
      const alone = notes.get(vaccine.toLowerCase());
      notes.set(vaccine.toLowerCase(), { vaccine, ...alone, givenOn: alone?.givenOn ?? date });
    }
  }
  return notes;
}

function statusOf(noted: Noted | undefined, dueOn: CalendarDate, dueBy: CalendarDate, today: CalendarDate): DoseStatus {
  if (noted?.givenOn) return 'given';
  if (noted?.isNotNeeded) return 'notNeeded';
  if (today > addDays(dueBy, OVERDUE_AFTER_DAYS)) return 'overdue';
  return today >= dueOn ? 'due' : 'later';
}

function dosesOf(vaccine: Vaccine, birthDate: CalendarDate, notes: Notes, today: CalendarDate): CardDose[] {
  const doses: CardDose[] = [];
  for (const { age, byAge, minAge, minGap, isOptional } of SCHEDULE[vaccine]) {
    const number = doses.length + 1;
    const key = doseKey(vaccine, number);
    const noted = notes.get(key);
    const previous = doses.findLast(({ status }) => status !== 'notNeeded');
    const gapAfter = (date?: CalendarDate | null): CalendarDate | null =>
      date && minGap ? dateAfter(date, minGap) : null;

    const earliestOn = later(minAge ? dateAfter(birthDate, minAge) : birthDate, gapAfter(previous?.givenOn));
    // A dose that is still owed can be given today at the soonest, and this one must wait its gap after that.
    const previousOn = previous && (previous.givenOn ?? later(previous.dueOn, today));
    const dueOn = later(later(noted?.plannedOn ?? dateAfter(birthDate, age), earliestOn), gapAfter(previousOn));
    const dueBy = later(dueOn, byAge && dateAfter(birthDate, byAge));
    const isLeftOut = isOptional && !noted?.givenOn && !noted?.plannedOn && !noted?.isNotNeeded;
    const status = isLeftOut ? 'optional' : statusOf(noted, dueOn, dueBy, today);
    doses.push({
      key,
      scheduled: { vaccine, number, age },
      status,
      dueOn,
      earliestOn,
      givenOn: noted?.givenOn ?? null,
    });
  }
  return doses;
}

function otherDose(noted: Noted, birthDate: CalendarDate, today: CalendarDate): CardDose {
  const dueOn = noted.plannedOn ?? noted.givenOn ?? today;
  const status = statusOf(noted, dueOn, dueOn, today);
  return { key: noted.vaccine, scheduled: null, status, dueOn, earliestOn: birthDate, givenOn: noted.givenOn ?? null };
}

/** WHO's doses in the order of their ages, and then the vaccines that the parent added. */
export function vaccineCard(birthDate: CalendarDate, records: VaccineRecords, today: CalendarDate): CardDose[] {
  const notes = notesOf(records);
  const usualDate = ({ scheduled, dueOn }: CardDose): CalendarDate =>
    scheduled ? dateAfter(birthDate, scheduled.age) : dueOn;
  const soonestFirst = (a: CardDose, b: CardDose): number => daysBetween(usualDate(b), usualDate(a));

  const scheduled = VACCINES.flatMap((vaccine) => dosesOf(vaccine, birthDate, notes, today));
  const others = [...notes.values()]
    .filter(({ vaccine }) => !scheduled.some(({ key }) => isSameVaccine(key, vaccine)))
    .map((noted) => otherDose(noted, birthDate, today));
  return [...scheduled.sort(soonestFirst), ...others.sort(soonestFirst)];
}

/** The doses still to be given, soonest first. */
export function owedDoses(card: CardDose[]): CardDose[] {
  return card
    .filter(({ status }) => status === 'overdue' || status === 'due' || status === 'later')
    .sort((a, b) => daysBetween(b.dueOn, a.dueOn));
}

export function wasGivenEarly({ givenOn, earliestOn }: Pick<CardDose, 'givenOn' | 'earliestOn'>): boolean {
  return givenOn !== null && givenOn < earliestOn;
}
