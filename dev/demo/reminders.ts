import { naturalId } from '@halewise/core/logs/log';
import { doseEvents, doseKey, type Dose } from '@halewise/core/reminders/doses';
import { markLog, type DoseMark } from '@halewise/core/reminders/mark';
import { EVERY_WEEKDAY, reminderLog, type Reminder } from '@halewise/core/reminders/reminder';
import { doseInstant } from '@halewise/core/reminders/slots';
import { stockLog } from '@halewise/core/reminders/stock';
import { addDays, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import { MINUTE_MS } from '@halewise/core/time/durations';
import { writeEntries } from '@halewise/server/logs/write';
import { demoId, wobble, type Demo } from './demo';

const DAYS_OF_HISTORY = 60;
const FORGOTTEN = { times: ['13:00', '20:00'], daysOfMonth: [3, 14, 22] };
const SKIPPED = { times: ['22:00'], daysOfMonth: [10, 27] };
const HEADACHE_DAYS_AGO = [3, 11, 26, 41];

type Login = 'chronic' | 'pregnant';
type Medicine = Pick<Reminder, 'drugName' | 'dose' | 'times' | 'dailyLimit'> & { drugId: string };

const IBUPROFEN = { drugId: 'ibuprofen', drugName: 'Ibuprofen', dose: '200 mg', times: [], dailyLimit: 3 };

const MEDICINES: Record<Login, Medicine[]> = {
  chronic: [
    { drugId: 'metformin', drugName: 'Metformin', dose: '500 mg', times: ['08:00', '20:00'] },
    { drugId: 'amlodipine', drugName: 'Amlodipine', dose: '5 mg', times: ['08:00'] },
    { drugId: 'warfarin', drugName: 'Warfarin', dose: '5 mg', times: ['18:00'] },
    { drugId: 'atorvastatin', drugName: 'Atorvastatin', dose: '20 mg', times: ['22:00'] },
    IBUPROFEN,
  ],
  pregnant: [
    { drugId: 'ferrous-sulfate', drugName: 'Ferrous sulfate', dose: '1 tablet', times: ['13:00'] },
    { drugId: 'folic-acid', drugName: 'Folic acid', dose: '400 mcg', times: ['08:00'] },
  ],
};

const reminderIdOf = (login: Login, drugId: string): string => demoId(`reminder/${login}/${drugId}`);

function isAmong({ times, daysOfMonth }: typeof FORGOTTEN, { date, time }: Dose): boolean {
  return times.includes(time) && daysOfMonth.includes(Number(date.slice(-2)));
}

function reminderOf(login: Login, medicine: Medicine, startDate: CalendarDate): Reminder {
  const editedAt = localMoment(startDate, '00:00').toISOString();
  const id = reminderIdOf(login, medicine.drugId);
  return { ...medicine, id, editedAt, days: EVERY_WEEKDAY, startDate, since: `${startDate}T00:00`, active: true };
}

function markOf(
  ownerId: string,
  { reminderId, drugName, dose, date, time }: Dose,
  status: DoseMark['status'],
): DoseMark {
  const marked = { reminderId, drugName, dose, date, time };
  const minutesLate = Math.round(8 + 7 * wobble(`${date}/${time}`));
  const actedAt = new Date(doseInstant(marked).getTime() + minutesLate * MINUTE_MS).toISOString();
  return { ...marked, id: naturalId(ownerId, markLog, doseKey(marked)), editedAt: actedAt, status, actedAt };
}

async function seedMedicines({ parts, people, today }: Demo, login: Login): Promise<void> {
  const ownerId = people[login].id;
  const startDate = addDays(today, -DAYS_OF_HISTORY);
  const reminders = MEDICINES[login].map((medicine) => reminderOf(login, medicine, startDate));
  const marks = doseEvents({ reminders, versions: [], marks: [] }, startDate, today, parts.now())
    .filter((dose) => dose.status !== 'pending' && !isAmong(FORGOTTEN, dose))
    .map((dose) => markOf(ownerId, dose, isAmong(SKIPPED, dose) ? 'skipped' : 'taken'));
  const reminderIds = reminders.map(({ id }) => id);
  await writeEntries(parts.db, ownerId, reminderLog, reminders, reminderIds);
  await writeEntries(parts.db, ownerId, markLog, marks);
}

async function seedHeadaches({ parts, people: { chronic }, today }: Demo): Promise<void> {
  const tablet = { ...IBUPROFEN, reminderId: reminderIdOf('chronic', IBUPROFEN.drugId), time: '15:30' };
  const marks = HEADACHE_DAYS_AGO.map((days) => ({
    ...markOf(chronic.id, { ...tablet, date: addDays(today, -days) }, 'taken'),
    isAsNeeded: true,
  }));
  await writeEntries(parts.db, chronic.id, markLog, marks);
}

async function seedLowStock({ parts, people: { chronic }, today }: Demo): Promise<void> {
  const reminderId = reminderIdOf('chronic', 'warfarin');
  const countedAt = localMoment(addDays(today, -22)).toISOString();
  const count = { amount: 28, perDose: 1, warnDays: 10, countedAt };
  const stock = { id: naturalId(chronic.id, stockLog, reminderId), editedAt: countedAt, reminderId, count };
  await writeEntries(parts.db, chronic.id, stockLog, [stock]);
}

export async function seedReminders(demo: Demo): Promise<void> {
  await seedMedicines(demo, 'chronic');
  await seedMedicines(demo, 'pregnant');
  await seedHeadaches(demo);
  await seedLowStock(demo);
}
