import {
  MAX_SLOTS_AT_ONCE,
  slotCountOf,
  type PatternResult,
  type WeeklyPattern,
} from '@halewise/core/care/weekly-pattern';
import type { User } from '@halewise/core/users/user';
import { sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { workplaceOf } from '../../facilities/queries';
import { invalid } from '../../http/refusal';
import { lockOwnDoctor } from '../doctors/queries';
import { slots } from '../tables';
import { startsOf } from './starts';

export async function addSlots(
  db: Database,
  staff: User,
  doctorId: string,
  pattern: WeeklyPattern,
  now: Date,
): Promise<PatternResult> {
  if (slotCountOf(pattern) > MAX_SLOTS_AT_ONCE) {
    throw invalid({ weeks: `That makes more than ${MAX_SLOTS_AT_ONCE} slots. Add fewer weeks at a time.` });
  }
  const { timeZone } = await workplaceOf(db, staff);
  const starts = startsOf(pattern, timeZone).filter((start) => start > now.toISOString());
  if (starts.length === 0) throw invalid({ firstDay: 'All of those times have passed.' });

  return db.transaction(async (tx) => {
    await lockOwnDoctor(tx, staff, doctorId);
    const length = sql`make_interval(mins => ${pattern.minutes})`;
    // A doctor's slots never overlap, so only the last one to start before a new one ends can be in its way.
    const { rowCount } = await tx.execute(sql`
      insert into ${slots} (doctor_id, start, "end")
      select ${doctorId}, wanted, wanted + ${length} from unnest(${sql.param(starts)}::timestamptz[]) as wanted
      where wanted >= all (
        select "end" from ${slots} where doctor_id = ${doctorId} and start < wanted + ${length}
        order by start desc limit 1
      )`);
    const added = rowCount ?? 0;
    return { added, overlapping: starts.length - added };
  });
}
