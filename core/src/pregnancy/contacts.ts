import { addDays, type CalendarDate } from '../time/calendar';
import { firstDayOfWeek } from './gestation';
import type { PostnatalCheck } from './postnatal-check';
import type { Pregnancy } from './pregnancy';
import type { AntenatalVisit } from './visit';

/** Of the contacts whose time has passed, only the last is overdue: one visit now makes up for all of them. */
export type ContactStatus = 'done' | 'missed' | 'overdue' | 'next' | 'later';

interface PlannedContact<Key> {
  key: Key;
  /** An entry counts towards the last contact that had opened by its date. */
  opensOn: CalendarDate;
  dueFrom: CalendarDate;
  dueBy: CalendarDate;
}

export interface Contact<Key, Entry> extends PlannedContact<Key> {
  status: ContactStatus;
  entries: Entry[];
}

// The weeks are WHO's (2016). How early a visit may count for each is our choice.
const ANTENATAL = [
  { week: 12, opensWeek: 0 },
  { week: 20, opensWeek: 18 },
  { week: 26, opensWeek: 24 },
  { week: 30, opensWeek: 29 },
  { week: 34, opensWeek: 33 },
  { week: 36, opensWeek: 35 },
  { week: 38, opensWeek: 37 },
  { week: 40, opensWeek: 39 },
] as const;

// In days after the birth. WHO (2022): within 24 hours, at 48 to 72 hours, at 7 to 14 days, and in week six.
const POSTNATAL = [
  { key: 'firstDay', opens: 0, from: 0, by: 1 },
  { key: 'thirdDay', opens: 2, from: 2, by: 3 },
  { key: 'secondWeek', opens: 6, from: 7, by: 14 },
  { key: 'sixthWeek', opens: 28, from: 35, by: 42 },
] as const;

const POSTNATAL_CATCH_UP_DAYS = 12 * 7;

export type ContactWeek = (typeof ANTENATAL)[number]['week'];
export type PostnatalStage = (typeof POSTNATAL)[number]['key'];
export type AntenatalContact = Contact<ContactWeek, AntenatalVisit>;
export type PostnatalContact = Contact<PostnatalStage, PostnatalCheck>;

export function contactOn<Planned extends PlannedContact<unknown>>(
  plan: Planned[],
  date: CalendarDate,
): Planned | undefined {
  return plan.findLast(({ opensOn }) => opensOn <= date) ?? plan[0];
}

function followPlan<Key, Entry extends { date: CalendarDate }>(
  plan: PlannedContact<Key>[],
  entries: readonly Entry[],
  today: CalendarDate,
): Contact<Key, Entry>[] {
  const contacts = plan.map((planned) => ({
    ...planned,
    entries: entries.filter(({ date }) => contactOn(plan, date) === planned),
  }));
  const open = contacts.slice(contacts.findLastIndex((contact) => contact.entries.length > 0) + 1);
  const overdue = open.findLast(({ dueBy }) => dueBy < today);
  const next = open.find(({ dueBy }) => dueBy >= today);

  function statusOf(contact: (typeof contacts)[number]): ContactStatus {
    if (contact.entries.length > 0) return 'done';
    if (contact === overdue) return 'overdue';
    if (contact === next) return 'next';
    return contact.dueBy < today ? 'missed' : 'later';
  }
  return contacts.map((contact) => ({ ...contact, status: statusOf(contact) }));
}

export function antenatalContacts(
  dueDate: CalendarDate,
  visits: readonly AntenatalVisit[],
  today: CalendarDate,
): AntenatalContact[] {
  const plan = ANTENATAL.map(({ week, opensWeek }) => {
    const dueFrom = firstDayOfWeek(dueDate, week);
    return { key: week, opensOn: firstDayOfWeek(dueDate, opensWeek), dueFrom, dueBy: addDays(dueFrom, 6) };
  });
  return followPlan(plan, visits, today);
}

export function postnatalContacts(
  birthDate: CalendarDate,
  checks: readonly PostnatalCheck[],
  today: CalendarDate,
): PostnatalContact[] {
  const day = (days: number): CalendarDate => addDays(birthDate, days);
  const plan = POSTNATAL.map(({ key, opens, from, by }) => ({
    key,
    opensOn: day(opens),
    dueFrom: day(from),
    dueBy: day(by),
  }));
  const isTooLate = today > day(POSTNATAL_CATCH_UP_DAYS);
  return followPlan(plan, checks, today).map((contact) =>
    isTooLate && contact.status === 'overdue' ? { ...contact, status: 'missed' } : contact,
  );
}

/** The contact to go to now: the overdue one, or else the next. */
export function pendingContact<One extends { status: ContactStatus }>(contacts: One[]): One | undefined {
  return contacts.find(({ status }) => status === 'overdue' || status === 'next');
}

/** The date last given for the next visit, until it passes or that visit is logged. `visits` are oldest first. */
export function bookedVisit(
  pregnancy: Pregnancy,
  visits: readonly AntenatalVisit[],
  today: CalendarDate,
): CalendarDate | null {
  const booked = visits.findLast(({ nextVisit }) => nextVisit)?.nextVisit ?? pregnancy.firstVisit;
  if (pregnancy.status !== 'active' || !booked || booked < today) return null;
  return visits.some(({ date }) => date >= booked) ? null : booked;
}
