import type { User } from '@halewise/core/users/user';
import { facilities } from '@halewise/server/facilities/tables';
import type { ServerParts } from '@halewise/server/parts';
import { LOGINS, type LoginName } from '../logins';
import { TOWN_CENTRE } from '../town/centre';
import { demoId } from './demo';
import { seedUser } from './seed-user';

export const RIVERSIDE_HOSPITAL_ID = demoId('facility/riverside');

/** The people behind the test logins, and the hospital where the staff login works. */
export async function seedPeople(parts: ServerParts): Promise<Record<LoginName, User>> {
  await parts.db
    .insert(facilities)
    .values({
      id: RIVERSIDE_HOSPITAL_ID,
      name: 'Riverside Hospital',
      kind: 'hospital',
      lat: TOWN_CENTRE.lat + 0.003,
      lng: TOWN_CENTRE.lng + 0.0015,
      address: 'Avenida Garibaldi 2870',
      phone: '+598 5550 0100',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      verified: true,
    })
    .onConflictDoNothing();

  const seed = (login: LoginName, details: Partial<User>): Promise<User> =>
    seedUser(parts, LOGINS[login].email, details);
  return {
    pregnant: await seed('pregnant', {
      name: 'Lucía Pereira',
      birthDate: '1995-04-12',
      sex: 'female',
      bloodGroup: 'O+',
    }),
    chronic: await seed('chronic', { name: 'Tomás Acosta', birthDate: '1959-09-03', sex: 'male', bloodGroup: 'A+' }),
    mother: await seed('mother', { name: 'Nora Díaz', birthDate: '1992-11-21', sex: 'female', bloodGroup: 'B+' }),
    empty: await seed('empty', { name: 'Julián Vera', birthDate: '1988-02-17', sex: 'male' }),
    staff: await seed('staff', { name: 'Carla Méndez', role: 'staff', facilityId: RIVERSIDE_HOSPITAL_ID }),
    crew: await seed('crew', { name: 'Diego Suárez', role: 'crew' }),
    moderator: await seed('moderator', { name: 'Marta Olivera', role: 'moderator' }),
  };
}
