import type { User } from '@halewise/core/users/user';
import { and, eq, exists, inArray, like, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { facilityIdOf } from '../accounts/workplace';
import type { Database } from '../database/connect';
import { folded, startsAWord, wordsOf } from '../facilities/name-search';
import { facilities } from '../facilities/tables';
import { users } from '../users/tables';
import { hospitalRecords as records } from './tables';

const MIN_LETTERS_INSIDE_A_WORD = 3;
const MAX_NAMESAKES = 200;

/** "CT" finds a CT scan and not a doctor's letter, while "globin" finds haemoglobin. An index serves both. */
function holds(text: SQLWrapper, word: string): SQL {
  if (word.length < MIN_LETTERS_INSIDE_A_WORD) return startsAWord(folded(text), word);
  return like(folded(text), folded(`%${word}%`));
}

/**
 * No index serves "the title or the name", which spans two tables, so a rare name is first turned into its patients.
 * One that is common at this facility is left as it is, since it soon fills a page.
 */
async function patientIsNamed(db: Database, staff: User, word: string): Promise<SQL> {
  const isNamed = holds(users.name, word);
  const isTheirsHere = and(eq(records.patientId, users.id), eq(records.facilityId, facilityIdOf(staff)));
  const namesakes = await db
    .select({ id: users.id })
    .from(users)
    .where(and(isNamed, exists(db.select().from(records).where(isTheirsHere))))
    .limit(MAX_NAMESAKES);
  const ids = namesakes.map(({ id }) => id);
  return ids.length < MAX_NAMESAKES ? inArray(records.patientId, ids) : isNamed;
}

/**
 * Every word is in the title or the other party's name, so the query must join the patient and the facility.
 * It forgives case and accents but no typos, which would offer one patient's records for another's name.
 */
export async function matchingSearch(db: Database, searcher: User, typed: string): Promise<SQL> {
  const conditions: (SQL | undefined)[] = [];
  for (const word of wordsOf(typed)) {
    const namesOtherParty =
      searcher.role === 'staff' ? await patientIsNamed(db, searcher, word) : holds(facilities.name, word);
    conditions.push(or(holds(records.title, word), namesOtherParty));
  }
  return and(...conditions) ?? sql`false`;
}
