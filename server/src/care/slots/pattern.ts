import {
  daysOf,
  MAX_SLOT_MINUTES,
  MAX_SLOTS_AT_ONCE,
  slotCountOf,
  timesOf,
  type PatternResult,
  type WeeklyPattern,
} from '@halewise/core/care/weekly-pattern';
import { MINUTE_MS } from '@halewise/core/time/durations';
import type { User } from '@halewise/core/users/user';
import { sql } from 'drizzle-orm';
import type { Database } from '../../database/connect';
import { instantIn, onClockIn } from '../../facilities/facility-clock';
import { workplaceOf } from '../../facilities/queries';
import { invalid } from '../../http/refusal';
import { lockOwnDoctor } from '../doctors/queries';
import { slots } from '../tables';

/** The pattern's starts that are still ahead. When the clocks go forward, some do not exist or come too soon. */
function startsOf(pattern: WeeklyPattern, timeZone: string, now: Date): string[] {
  const starts: string[] = [];
  let freeFrom = now.getTime() + 1;
  for (const day of daysOf(pattern)) {
    for (const time of timesOf(pattern)) {
      const start = instantIn(timeZone, day, time);
      if (Date.parse(start) < freeFrom || onClockIn(timeZone, start).time !== time) continue;
      starts.push(start);
      freeFrom = Date.parse(start) + pattern.minutes * MINUTE_MS;
    }
  }
  return starts;
}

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
  const starts = startsOf(pattern, (await workplaceOf(db, staff)).timeZone, now);
  if (starts.length === 0) throw invalid({ firstDay: 'All of those times have passed.' });

  return db.transaction(async (tx) => {
    await lockOwnDoctor(tx, staff, doctorId);
    const length = sql`make_interval(mins => ${pattern.minutes})`;
    const { rowCount } = await tx.execute(sql`
      insert into ${slots} (doctor_id, start, "end")
      select ${doctorId}, wanted, wanted + ${length} from unnest(${sql.param(starts)}::timestamptz[]) as wanted
      where not exists (
        select from ${slots}
        where doctor_id = ${doctorId} and "end" > wanted and start < wanted + ${length}
          and start > wanted - make_interval(mins => ${MAX_SLOT_MINUTES})
      )`);
    const added = rowCount ?? 0;
    return { added, overlapping: starts.length - added };
  });
}
