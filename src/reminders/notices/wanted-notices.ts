import { doseAlarms, type RepeatingAlarm } from '@halewise/core/reminders/alarms';
import { phaseOf } from '@halewise/core/reminders/current-medicines';
import { missedAt, type Round } from '@halewise/core/reminders/doses';
import type { Reminder } from '@halewise/core/reminders/reminder';
import { doseInstant, slotKey } from '@halewise/core/reminders/slots';
import { refillNoticeTime, type StockLevel } from '@halewise/core/reminders/stock';
import { addDays, localDate } from '@halewise/core/time/calendar';
import type { Trigger } from '@/src/device/notifications';
import { copy } from '@/src/i18n/copy';
import { formatClockTime } from '@/src/i18n/format';
import type { WantedNotice } from '@/src/notifications/plan';
import { selectLocalValue } from '@/src/store/local-values';
import type { AppState } from '@/src/store/store';
import { selectDoseLogs, selectUnmarkedAt } from '../dose-logs';
import { selectStockLevels } from '../stock/stock-levels';
import { namesOf } from '../wording';
import { snoozes } from './snoozes';

const words = copy.reminders.notices;
const DOSES_URL = '/medicines';

const onceAt = (moment: Date): Trigger => ({ type: 'once', at: moment.toISOString() });

function dueNotice(time: string, notice: Pick<WantedNotice, 'subject' | 'body' | 'trigger'>): WantedNotice {
  const shown = formatClockTime(time);
  return {
    ...notice,
    id: 'dose',
    priority: 'reminder',
    title: words.due(shown),
    discreet: words.dueDiscreet(shown),
    url: DOSES_URL,
  };
}

function repeatingNotice({ trigger, drugNames, hasMoreOnSomeDays }: RepeatingAlarm): WantedNotice {
  const check = words.check(drugNames);
  const body = hasMoreOnSomeDays && drugNames.length > 0 ? `${check} ${words.moreOnSomeDays}` : check;
  return dueNotice(trigger.time, { subject: trigger.time, body, trigger });
}

function singleNotice(round: Round, at: Date): WantedNotice {
  const body = round.doses.map(({ drugName, dose }) => `${drugName} ${dose}`).join(', ');
  return dueNotice(round.time, { subject: slotKey(round), body, trigger: onceAt(at) });
}

function missedNotice(round: Round): WantedNotice {
  const time = formatClockTime(round.time);
  return {
    id: 'dose-not-marked',
    priority: 'follow-up',
    ...words.missed(time, namesOf(round.doses)),
    discreet: words.missedDiscreet(time),
    url: DOSES_URL,
    trigger: onceAt(missedAt(round)),
  };
}

function refillNotices({ id, drugName }: Reminder, level: StockLevel | undefined): WantedNotice[] {
  if (!level?.lowSince) return [];
  return [
    {
      id: 'refill',
      priority: 'reminder',
      ...words.refill(drugName, level.daysLeft),
      discreet: copy.notifications.lockScreen.discreet,
      url: `/reminders/${id}`,
      trigger: onceAt(refillNoticeTime(level.lowSince)),
    },
  ];
}

export function medicineNotices(state: AppState, now: Date): WantedNotice[] {
  const today = localDate(now);
  const logs = selectDoseLogs(state, addDays(today, -1));
  const { repeating, single, unmarked } = doseAlarms(logs, now);
  const current = logs.reminders.filter((reminder) => phaseOf(reminder, today) === 'current');
  const snoozed = selectLocalValue(state, snoozes).flatMap(({ until, ...slot }) => {
    const doses = selectUnmarkedAt(state, slot, now);
    return doses.length > 0 ? singleNotice({ ...slot, doses }, new Date(until)) : [];
  });

  return [
    ...repeating.map(repeatingNotice),
    ...single.map((round) => singleNotice(round, doseInstant(round))),
    ...snoozed,
    ...unmarked.map(missedNotice),
    ...current.flatMap((reminder) => refillNotices(reminder, selectStockLevels(state).get(reminder.id))),
  ];
}
