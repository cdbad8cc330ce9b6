import { naturalId } from '@halewise/core/logs/log';
import { healthProfileLog, type HealthProfile } from '@halewise/core/users/health-profile';
import { writeEntries } from '@halewise/server/logs/write';
import type { Demo } from './demo';

// Older than any edit made in the app, so that seeding again undoes none.
const RECORDED_AT = '2025-01-01T00:00:00.000Z';

type Details = Pick<HealthProfile, 'allergies' | 'conditions' | 'otherConditions'>;

async function seedProfile({ parts }: Demo, ownerId: string, details: Details): Promise<void> {
  const profile = { id: naturalId(ownerId, healthProfileLog, 'own'), editedAt: RECORDED_AT, ...details };
  await writeEntries(parts.db, ownerId, healthProfileLog, [profile]);
}

export async function seedDrugs(demo: Demo): Promise<void> {
  await seedProfile(demo, demo.people.chronic.id, {
    allergies: [{ kind: 'class', key: 'penicillins', name: 'Penicillins' }],
    conditions: ['diabetes', 'high_blood_pressure'],
    otherConditions: 'Atrial fibrillation',
  });
  await seedProfile(demo, demo.people.pregnant.id, {
    allergies: [
      { kind: 'ingredient', key: 'codeine', name: 'Codeine' },
      { kind: 'other', key: 'latex', name: 'Latex' },
    ],
    conditions: ['asthma'],
  });
}
