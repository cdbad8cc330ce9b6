import type { CrewApplication, FacilityApplication } from '@halewise/core/accounts/application';
import type { FacilityInput } from '@halewise/core/facilities/facility';
import { addDays, localMoment } from '@halewise/core/time/calendar';
import { applyAsCrew, applyForFacility } from '@halewise/server/accounts/apply';
import { applications, crews } from '@halewise/server/accounts/tables';
import { facilities } from '@halewise/server/facilities/tables';
import { findOrCreateUser } from '@halewise/server/users/queries';
import { TEST_DOMAIN } from '../logins';
import { TOWN_CENTRE } from '../town/centre';
import { demoId, type Demo } from './demo';
import { RIVERSIDE_HOSPITAL_ID } from './people';
import { seedUser } from './seed-user';

export const PARQUE_LABORATORY_ID = demoId('facility/parque-laboratory');

function inTown(north: number, east: number): Pick<FacilityInput, 'lat' | 'lng' | 'timeZone'> {
  return { lat: TOWN_CENTRE.lat + north, lng: TOWN_CENTRE.lng + east, timeZone: 'America/Montevideo' };
}

export const PARQUE_LABORATORY: FacilityInput = {
  name: 'Parque Laboratory',
  kind: 'lab',
  address: 'Avenida Italia 2412',
  phone: '+598 5550 0240',
  ...inTown(-0.002, 0.006),
};

const COLLEAGUES = { pablo: 'Pablo Giménez', ines: 'Inés Cabrera' };

const APPLICANTS: Record<string, FacilityApplication | CrewApplication> = {
  rita: {
    applicantName: 'Rita Sosa',
    licence: 'MSP 20-4471',
    name: 'Jacaranda Family Clinic',
    kind: 'clinic',
    address: 'Bulevar Artigas 1834',
    phone: '+598 5550 0310',
    ...inTown(-0.004, -0.005),
  },
  hugo: { applicantName: 'Hugo Barrios', licence: 'AMB 0952', unitName: 'Harbour unit 2', phone: '+598 5550 0322' },
  elena: {
    applicantName: 'Elena Prado',
    licence: 'MSP 18-0937',
    name: 'Mirador Diagnostics',
    kind: 'lab',
    address: 'Monte Caseros 2990',
    phone: '+598 5550 0334',
    ...inTown(0.009, 0.001),
  },
};

async function seedVerified({ parts, people, today }: Demo): Promise<void> {
  const { db } = parts;
  await db
    .insert(facilities)
    .values({ id: PARQUE_LABORATORY_ID, ...PARQUE_LABORATORY, verified: true })
    .onConflictDoNothing();
  await db
    .insert(crews)
    .values({ userId: people.crew.id, unitName: 'Riverside unit 4', phone: '+598 5550 0104' })
    .onConflictDoNothing();

  const approved = { status: 'approved', at: localMoment(addDays(today, -90)).toISOString() } as const;
  await db
    .insert(applications)
    .values([
      { ...approved, facilityId: RIVERSIDE_HOSPITAL_ID, applicantId: people.staff.id, licence: 'MSP 04-0112' },
      { ...approved, facilityId: PARQUE_LABORATORY_ID, licence: 'MSP 11-2680' },
      { ...approved, crewId: people.crew.id, applicantId: people.crew.id, licence: 'AMB 0417' },
    ])
    .onConflictDoNothing();
  for (const [login, name] of Object.entries(COLLEAGUES)) {
    await seedUser(parts, `${login}@${TEST_DOMAIN}`, { name, role: 'staff', facilityId: RIVERSIDE_HOSPITAL_ID });
  }
}

async function seedApplicants({ parts: { db }, today }: Demo): Promise<void> {
  for (const [place, [login, form]] of Object.entries(APPLICANTS).entries()) {
    const sentAt = localMoment(addDays(today, -1 - place));
    const { id, name } = await findOrCreateUser(db, `${login}@${TEST_DOMAIN}`, sentAt);
    if (name) continue;
    await ('unitName' in form ? applyAsCrew(db, id, form, sentAt) : applyForFacility(db, id, form, sentAt));
  }
}

export async function seedAccounts(demo: Demo): Promise<void> {
  await seedVerified(demo);
  await seedApplicants(demo);
}
