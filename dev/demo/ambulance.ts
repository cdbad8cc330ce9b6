import type { JobOutcome } from '@halewise/core/ambulance/dispatch';
import { emergencyContactLog } from '@halewise/core/ambulance/emergency-card';
import { naturalId } from '@halewise/core/logs/log';
import { addDays, localMoment } from '@halewise/core/time/calendar';
import { crews } from '@halewise/server/accounts/tables';
import { ambulanceRequests, crewPastJobs } from '@halewise/server/ambulance/tables';
import { writeEntries } from '@halewise/server/logs/write';
import type { ServerParts } from '@halewise/server/parts';
import { subMinutes } from 'date-fns/subMinutes';
import { TEST_DOMAIN } from '../logins';
import { TOWN_CENTRE } from '../town/centre';
import { demoId, type Demo } from './demo';
import { seedUser } from './seed-user';

const CONTACTS = [
  { login: 'pregnant', name: 'Martín Pereira', relation: 'Partner', phone: '+598 5550 0171' },
  { login: 'chronic', name: 'Elena Acosta', relation: 'Daughter', phone: '+598 5550 0172' },
] as const;

const PAST_JOBS: { daysAgo: number; outcome: JobOutcome; from: string; arrived?: string; to: string }[] = [
  { daysAgo: 1, outcome: 'done', from: '17:42', arrived: '17:49', to: '18:31' },
  { daysAgo: 1, outcome: 'cancelled', from: '13:05', to: '13:08' },
  { daysAgo: 1, outcome: 'done', from: '08:16', arrived: '08:27', to: '09:10' },
  { daysAgo: 3, outcome: 'handed_back', from: '21:30', to: '21:34' },
  { daysAgo: 3, outcome: 'done', from: '19:02', arrived: '19:08', to: '19:47' },
];

export async function seedCrew(parts: ServerParts, login: string, unitName: string): Promise<string> {
  const { id } = await seedUser(parts, `${login}@${TEST_DOMAIN}`, { name: unitName, role: 'crew' });
  await parts.db.insert(crews).values({ userId: id, unitName, phone: '+598 5550 0109' }).onConflictDoNothing();
  return id;
}

async function seedContacts({ parts, people }: Demo): Promise<void> {
  for (const { login, ...contact } of CONTACTS) {
    const { id: ownerId, createdAt: editedAt } = people[login];
    const entry = { id: naturalId(ownerId, emergencyContactLog, 'own'), editedAt, contact };
    await writeEntries(parts.db, ownerId, emergencyContactLog, [entry]);
  }
}

async function seedPastJobs({ parts, people, today }: Demo): Promise<void> {
  const jobs = PAST_JOBS.map(({ daysAgo, outcome, from, arrived, to }) => {
    const at = (time: string): string => localMoment(addDays(today, -daysAgo), time).toISOString();
    const times = { acceptedAt: at(from), arrivedAt: arrived && at(arrived), endedAt: at(to) };
    return { id: demoId(`past-job/${from}`), crewId: people.crew.id, outcome, ...times };
  });
  await parts.db.insert(crewPastJobs).values(jobs).onConflictDoNothing();
}

async function seedStuckJob({ parts }: Demo): Promise<void> {
  const ago = (minutes: number): string => subMinutes(parts.now(), minutes).toISOString();
  const patient = await seedUser(parts, `stranded@${TEST_DOMAIN}`, {
    name: 'Óscar Lema',
    birthDate: '1971-06-08',
    sex: 'male',
  });
  await parts.db
    .insert(ambulanceRequests)
    .values({
      ...TOWN_CENTRE,
      id: demoId('ambulance/stuck'),
      patientId: patient.id,
      crewId: await seedCrew(parts, 'silent-crew', 'Hillside unit 7'),
      note: '',
      status: 'en_route',
      createdAt: ago(50),
      acceptedAt: ago(49),
      updatedAt: ago(48),
      crewAt: ago(41),
      lapsesAt: ago(20),
    })
    .onConflictDoNothing();
}

export async function seedAmbulance(demo: Demo): Promise<void> {
  await seedContacts(demo);
  await seedPastJobs(demo);
  await seedStuckJob(demo);
}
