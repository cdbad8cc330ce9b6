import type { User } from '@halewise/core/users/user';
import { and, inArray, like, or, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { folded } from '../facilities/name-search';
import { facilities } from '../facilities/tables';
import { users } from '../users/tables';
import { hospitalRecords as records } from './tables';

const MIN_LETTERS_INDEXED = 3;
const MAX_NAMESAKES = 1000;

function holds(text: SQLWrapper, word: string): SQL {
  return like(folded(text), folded(`%${word.replace(/[\\%_]/g, '\\$&')}%`));
}

/**
 * No index serves "the title or the name", which spans two tables, so a rare name is first turned into its patients.
 * A common one is left as it is, since it soon fills a page.
 */
async function patientIsNamed(db: Database, word: string): Promise<SQL> {
  const isNamed = holds(users.name, word);
  if (word.length < MIN_LETTERS_INDEXED) return isNamed;

  const namesakes = await db.select({ id: users.id }).from(users).where(isNamed).limit(MAX_NAMESAKES);
  const ids = namesakes.map(({ id }) => id);
  return ids.length < MAX_NAMESAKES ? inArray(records.patientId, ids) : isNamed;
}

/**
 * Every word is in the title or the other party's name, so the query must join the patient and the facility.
 * It forgives case and accents but no typos, which would offer one patient's records for another's name.
 */
export async function matchingSearch(db: Database, searcher: User, typed: string): Promise<SQL | undefined> {
  const conditions: (SQL | undefined)[] = [];
  for (const word of typed.split(/\s+/)) {
    const namesOtherParty = searcher.role === 'staff' ? await patientIsNamed(db, word) : holds(facilities.name, word);
    conditions.push(or(holds(records.title, word), namesOtherParty));
  }
  return and(...conditions);
}
