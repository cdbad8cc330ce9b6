import { randomUUID } from 'node:crypto';
import { addDays } from '@halewise/core/time/calendar';
import { addSeconds } from 'date-fns/addSeconds';
import { pdfForm } from './records';
import { ONE_PAGE, type Tour } from './visitor';

/** An entry for each log's path. Parents come before their children. */
function entriesOf({ today: date, now }: Tour, file: object): Record<string, object> {
  const [pregnancyId, babyId, reminderId] = [randomUUID(), randomUUID(), randomUUID()];
  const at = now().toISOString();
  const medicine = { drugName: 'Metformin', dose: '500 mg' };
  const schedule = { ...medicine, times: ['08:00'], days: [1], startDate: date, since: `${date}T00:00`, active: true };
  return {
    '/health-profiles': { allergies: [{ kind: 'other', key: 'Latex', name: 'Latex' }], conditions: ['asthma'] },
    '/vitals': { type: 'bp', value1: 151, value2: 97, unit: 'mmHg', takenAt: at },
    '/thresholds': { type: 'hr', warnHigh: 110 },
    '/measure-reminders': { type: 'bp', time: '08:00' },
    '/pregnancies': { id: pregnancyId, lmpDate: addDays(date, -100) },
    '/antenatal-visits': { pregnancyId, date, bpSys: 120, bpDia: 80 },
    '/visit-questions': { pregnancyId, text: 'May I fly?', addedAt: at, isAsked: false },
    '/weigh-ins': { pregnancyId, date, weightKg: 70 },
    '/movement-counts': { pregnancyId, startedAt: at, endedAt: at, movements: 10, feelsChanged: false },
    '/mood-checks': { date, lostEnjoyment: 0, feltLow: 1 },
    '/postnatal-checks': { date, bpSys: 120, bpDia: 80 },
    '/feedings': { date, feeding: 'breast' },
    '/babies': { id: babyId, birthDate: addDays(date, -500), sex: 'female' },
    '/growth-entries': { babyId, date, weightKg: 10, vaccines: ['dtp-1'] },
    '/vaccinations': { babyId, vaccine: 'dtp-2', givenOn: date },
    '/baby-temperatures': { babyId, temperature: 37, temperatureUnit: '°C', takenAt: at },
    '/reminders': { id: reminderId, ...schedule },
    '/reminder-versions': { reminderId, ...schedule },
    '/dose-marks': { reminderId, ...medicine, date, time: '08:00', status: 'taken', actedAt: at },
    '/stocks': { reminderId, count: { amount: 30, perDose: 1, warnDays: 7, countedAt: at } },
    '/documents': { kind: 'prescription', title: 'Insulin', date, files: [file] },
    '/emergency-contacts': { contact: { name: 'Elena', relation: 'Daughter', phone: '555 0172' } },
  };
}

export async function tourLogs(tour: Tour): Promise<void> {
  const { call } = tour.patient;
  const file = await call('POST /files', { body: pdfForm('Insulin') });
  const entries = Object.entries(entriesOf(tour, file)).map(([path, fields]) => ({
    path,
    entry: { id: randomUUID(), ...fields },
  }));

  for (const { path, entry } of entries) {
    const params = { id: entry.id };
    const editedAfter = (seconds: number): object => ({ ...entry, editedAt: addSeconds(tour.now(), seconds) });
    await call(`POST ${path}`, { body: entry });
    await call(`POST ${path}/batch`, { body: { items: [editedAfter(1)] } });
    await call(`PUT ${path}/:id`, { params, body: editedAfter(2) });
    await call(`GET ${path}/:id`, { params });
    await call(`GET ${path}`, ONE_PAGE);
  }
  await call('GET /changes');
  for (const { path, entry } of entries.reverse()) await call(`DELETE ${path}/:id`, { params: { id: entry.id } });
}
