import type { Page } from '@halewise/core/contracts/page';
import type { Facility } from '@halewise/core/facilities/facility';
import type { User } from '@halewise/core/users/user';
import { and, desc, eq, sql } from 'drizzle-orm';
import { facilityIdOf } from '../accounts/workplace';
import type { Database } from '../database/connect';
import { foundOr404 } from '../http/refusal';
import { folded, LIKENESS, matchesTyped, searchForgivingly } from './name-search';
import { facilities } from './tables';

const MAX_NAMED = 8;

/** The verified facilities whose names come closest to what was typed, wherever they are. */
export async function facilitiesNamed(db: Database, typed: string): Promise<Page<Facility>> {
  const { rows } = await searchForgivingly(typed, (isForgiving) => {
    const matches = matchesTyped(facilities.searchName, typed, isForgiving ? LIKENESS.loose : LIKENESS.exact);
    return db
      .select()
      .from(facilities)
      .where(and(eq(facilities.verified, true), matches ?? sql`false`))
      .orderBy(desc(sql`similarity(${facilities.searchName}, ${folded(typed)})`), facilities.name)
      .limit(MAX_NAMED);
  });
  return { items: rows, nextCursor: null };
}

export async function workplaceOf(db: Database, staff: User): Promise<Facility> {
  return foundOr404(
    await db
      .select()
      .from(facilities)
      .where(eq(facilities.id, facilityIdOf(staff))),
    'facility',
  );
}
