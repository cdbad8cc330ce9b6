import { localDate } from '@halewise/core/time/calendar';
import type { ServerParts } from '@halewise/server/parts';
import { seedAccounts } from './accounts';
import { seedAmbulance } from './ambulance';
import { seedBaby } from './baby';
import { seedCare } from './care';
import { seedDrugs } from './drugs';
import { seedPeople } from './people';
import { seedPregnancy } from './pregnancy';
import { seedRecords } from './records';
import { seedReminders } from './reminders';
import { seedSymptoms } from './symptoms';
import { seedToilets } from './toilets';
import { seedVitals } from './vitals';

const SEEDS = [
  seedVitals,
  seedPregnancy,
  seedBaby,
  seedReminders,
  seedDrugs,
  seedAccounts,
  seedCare,
  seedRecords,
  seedAmbulance,
  seedToilets,
  seedSymptoms,
];

export async function seedDemo(parts: ServerParts): Promise<void> {
  const demo = { parts, people: await seedPeople(parts), today: localDate(parts.now()) };
  for (const seed of SEEDS) await seed(demo);
}
