import { addDays, localMoment } from '@halewise/core/time/calendar';
import type { User } from '@halewise/core/users/user';
import type { Database } from '@halewise/server/database/connect';
import { changeRatings } from '@halewise/server/toilets/rate';
import { toiletRatings, toilets } from '@halewise/server/toilets/tables';
import { eq } from 'drizzle-orm';
import type { Demo } from './demo';
import { commentId, seedReports } from './reports';
import { seedUser } from './seed-user';
import { PAVILION, toiletId, TOILETS } from './toilet-places';

const VISITORS = ['Camila Duarte', 'Bruno Lema', 'Paula Viera', 'Andrés Mora', 'Irene Castro'];

/** Each toilet's ratings, by the visitors in their order. */
const RATINGS: Record<string, [stars: number, text?: string][]> = {
  'Clinic annexe': [[4, 'Spotless, but you have to queue for the card.'], [4], [5]],
  'Park gate pavilion': [
    [5, 'Clean, with soap and a sturdy changing table.'],
    [5, 'Level all the way in, and room to turn my wheelchair.'],
    [4, 'Busy on Sunday afternoons.'],
    [4],
    [5],
  ],
  'Café Ombú': [
    [4, 'Down a steep flight of stairs.'],
    [1, 'The owner is an idiot and so is anyone who eats here.'],
    [5],
  ],
  'Bus terminal, arrivals': [[3, 'Fine in the morning, less so at night.'], [4], [3], [4]],
  'Bus terminal, food court': [[4], [5, 'Quieter than the ones downstairs.']],
  Playground: [[2, 'No paper, and the lock is broken.'], [3]],
  'Neighbourhood library': [[5, 'Warm, quiet, and nobody asks for a card.'], [5], [4]],
  'Covered market': [[4, 'Bring coins.'], [3]],
};

async function seedRatings(tx: Database, { today }: Demo, visitors: User[]): Promise<void> {
  for (const [name, given] of Object.entries(RATINGS)) {
    const rows = visitors.flatMap(({ id: authorId }, place) => {
      const [stars, text = ''] = given[place] ?? [];
      const writtenAt = localMoment(addDays(today, -5 - 17 * place)).toISOString();
      return stars ? [{ id: commentId(name, place), toiletId: toiletId(name), authorId, stars, text, writtenAt }] : [];
    });
    await changeRatings(tx, toiletId(name), () => tx.insert(toiletRatings).values(rows));
  }
}

export async function seedToilets(demo: Demo): Promise<void> {
  const { parts, people } = demo;
  const isPavilion = eq(toilets.id, PAVILION.id);
  if ((await parts.db.$count(toilets, isPavilion)) > 0) return;

  const visitors = await Promise.all(
    VISITORS.map((name, place) =>
      seedUser(parts, `visitor${place}@example.net`, { name, birthDate: '1982-03-09', sex: 'other' }),
    ),
  );
  await parts.db.transaction(async (tx) => {
    await tx.insert(toilets).values(TOILETS);
    await tx.update(toilets).set({ addedBy: people.mother.id }).where(isPavilion);
    await seedRatings(tx, demo, visitors);
    await seedReports(tx, demo, visitors);
  });
}
