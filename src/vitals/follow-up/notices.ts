import { measureReminderLog } from '@halewise/core/vitals/measure-reminder';
import type { VitalType } from '@halewise/core/vitals/measures';
import { copy } from '@/src/i18n/copy';
import type { WantedNotice } from '@/src/notifications/plan';
import { selectEntries } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';
import { selectRunningRechecks } from './recheck';

const { names, followUp, reminders } = copy.vitals;

function toMeasure(type: VitalType): Pick<WantedNotice, 'priority' | 'url' | 'discreet'> {
  return { priority: 'reminder', url: `/vitals/add?type=${type}`, discreet: followUp.discreetNotice };
}

export function vitalNotices(state: AppState): WantedNotice[] {
  const timers = selectRunningRechecks(state).map(({ type, dueAt }): WantedNotice => ({
    ...toMeasure(type),
    id: `recheck/${type}`,
    title: followUp.measureNow,
    body: followUp.notice(names[type]),
    trigger: { type: 'once', at: dueAt },
  }));
  const daily = selectEntries(state, measureReminderLog).map(({ type, time }): WantedNotice => ({
    ...toMeasure(type),
    ...reminders.notice(names[type]),
    id: `measure/${type}/${time}`,
    trigger: { type: 'daily', time },
  }));
  return [...timers, ...daily];
}
