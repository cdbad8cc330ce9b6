import type { DoseEvent } from '@halewise/core/reminders/doses';
import { doseAtHand, isDueNow, msSinceDue, todaysDoses } from '@halewise/core/reminders/timing';
import { addDays, localDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatClockTime, formatTime, joinDetails } from '@/src/i18n/format';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Tick } from '@/src/ui/Tick';
import { ofReminder } from './dose-logs';
import { useDoseActions } from './doses/use-dose-actions';
import { PillRow } from './PillRow';
import { useDoseEvents } from './use-doses';

const words = copy.reminders.home;

function describe(dose: DoseEvent, now: Date): string {
  const time = formatClockTime(dose.time);
  if (dose.status === 'skipped') return words.skipped(time);
  if (dose.actedAt) return words.takenAt(formatTime(dose.actedAt));
  if (dose.status === 'missed') return words.notMarked(time);
  return msSinceDue(dose, now) < 0 ? words.nextAt(time) : words.dueAt(time);
}

function TakeButton({ dose, now }: { dose: DoseEvent; now: Date }): ReactNode {
  const { take } = useDoseActions();
  const label = dose.status === 'missed' ? words.mark : words.take;
  return (
    <Button
      size="small"
      variant={isDueNow(dose, now) ? 'primary' : 'secondary'}
      label={label}
      spokenLabel={`${label} ${dose.drugName}, ${formatClockTime(dose.time)}`}
      onPress={() => take([dose])}
    />
  );
}

/** One medicine's day: what happened last, what comes next, and a button for the dose at hand. */
function MedicineToday({ doses, now }: { doses: DoseEvent[]; now: Date }): ReactNode {
  const atHand = doseAtHand(doses, now);
  const last = doses.findLast(({ status }) => status !== 'pending');
  const next = doses.find(({ status }) => status === 'pending');
  const told = doses.filter((dose) => [last, atHand, next].includes(dose));
  return (
    <PillRow
      title={(atHand ?? last)?.drugName ?? ''}
      detail={joinDetails(...told.map((dose) => describe(dose, now)))}
      trailing={doses.every(({ status }) => status === 'taken') && <Tick isDone />}
      control={atHand && <TakeButton dose={atHand} now={now} />}
    />
  );
}

export function TodaysDoses(): ReactNode {
  const now = useNow();
  const today = localDate(now);
  const doses = todaysDoses(useDoseEvents(addDays(today, -1), today), now).filter(({ isAsNeeded }) => !isAsNeeded);
  if (doses.length === 0) return null;

  const reminderIds = [...new Set(doses.map(({ reminderId }) => reminderId))];
  const seeAll = { label: copy.common.seeAll, spokenLabel: words.seeAll, onPress: () => router.navigate('/medicines') };
  return (
    <>
      <SectionLabel title={words.title} action={seeAll} />
      <Rows>
        {reminderIds.map((id) => (
          <MedicineToday key={id} doses={ofReminder(doses, id)} now={now} />
        ))}
      </Rows>
    </>
  );
}
