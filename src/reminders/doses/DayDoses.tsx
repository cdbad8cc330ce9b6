import { phaseOf } from '@halewise/core/reminders/current-medicines';
import { roundsOf, type DoseEvent, type Round } from '@halewise/core/reminders/doses';
import { reminderLog } from '@halewise/core/reminders/reminder';
import { doseInstant, slotKey } from '@halewise/core/reminders/slots';
import { todaysDoses } from '@halewise/core/reminders/timing';
import { addDays, localDate, type CalendarDate } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatClockTime, formatMoment } from '@/src/i18n/format';
import { useEntries } from '@/src/store/logs/hooks';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useDoseEvents } from '../use-doses';
import { AsNeededRow } from './AsNeededRow';
import { DoseRow } from './DoseRow';
import { NothingToday } from './NothingToday';
import { useDoseActions } from './use-dose-actions';

const words = copy.reminders;

function RoundSection({ round, title, now }: { round: Round<DoseEvent>; title: string; now: Date }): ReactNode {
  const { take } = useDoseActions();
  const unmarked = round.doses.filter(({ markId }) => markId === null);
  const takeAll = {
    label: words.dose.takeAll,
    spokenLabel: words.dose.takeAllAt(title),
    onPress: () => take(unmarked),
  };
  return (
    <>
      <SectionLabel title={title} action={unmarked.length > 1 && round.date <= localDate(now) ? takeAll : undefined} />
      <Rows>
        {round.doses.map((dose) => (
          <DoseRow key={dose.reminderId} dose={dose} now={now} />
        ))}
      </Rows>
    </>
  );
}

function AsNeededSection({ date, now, taken }: { date: CalendarDate; now: Date; taken: DoseEvent[] }): ReactNode {
  const loggable = useEntries(reminderLog).flatMap((reminder) => {
    const { dailyLimit, startDate } = reminder;
    const isInUse = startDate <= date && date <= localDate(now) && phaseOf(reminder, date) === 'current';
    return dailyLimit && isInUse ? { reminder, dailyLimit } : [];
  });
  if (loggable.length === 0 && taken.length === 0) return null;
  return (
    <>
      <SectionLabel title={words.asNeeded.title} />
      <Rows>
        {loggable.map((medicine) => (
          <AsNeededRow key={medicine.reminder.id} {...medicine} date={date} />
        ))}
        {taken.map((dose) => (
          <DoseRow key={dose.markId} dose={dose} now={now} />
        ))}
      </Rows>
    </>
  );
}

/** One day's doses, grouped by time, and then those taken as needed. */
export function DayDoses({ date }: { date: CalendarDate }): ReactNode {
  const now = useNow();
  const events = useDoseEvents(addDays(date, -1), date);
  const isToday = date === localDate(now);
  const doses = isToday ? todaysDoses(events, now) : events.filter((dose) => dose.date === date);
  const rounds = roundsOf(doses.filter(({ isAsNeeded }) => !isAsNeeded));

  return (
    <>
      {rounds.length === 0 && (isToday ? <NothingToday now={now} /> : <Hint>{words.calendar.nothingDue}</Hint>)}
      {rounds.map((round) => (
        <RoundSection
          key={slotKey(round)}
          round={round}
          title={round.date === date ? formatClockTime(round.time) : formatMoment(doseInstant(round), now)}
          now={now}
        />
      ))}
      <AsNeededSection date={date} now={now} taken={doses.filter((dose) => dose.isAsNeeded && dose.date === date)} />
    </>
  );
}
