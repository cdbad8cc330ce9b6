import { adherenceOf } from '@halewise/core/reminders/adherence';
import { byName, phaseOf, type Phase } from '@halewise/core/reminders/current-medicines';
import type { DoseEvent } from '@halewise/core/reminders/doses';
import { reminderLog, type Reminder } from '@halewise/core/reminders/reminder';
import { localDate, type CalendarDate } from '@halewise/core/time/calendar';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import type { Markup } from '@/src/report/markup';
import { reportNote, reportSection, reportTable } from '@/src/report/parts';
import { selectEntries } from '@/src/store/logs/select';
import { ofReminder, selectDoseEvents, type LogsOnly } from './dose-logs';
import { describeSchedule } from './wording';

const words = copy.reminders;

/** "5 mg → 10 mg" for a value that changed along the way. */
function course(values: string[]): string {
  return values.filter((value, place) => value !== values[place - 1]).join(' → ');
}

function rowOf(reminder: Reminder, phase: Phase, doses: DoseEvent[]): string[] {
  const adherence = adherenceOf(doses);
  const asNeeded = doses.filter(({ isAsNeeded }) => isAsNeeded).length;
  const thenAndNow = [...doses, reminder];
  return [
    course(thenAndNow.map(({ drugName }) => drugName)),
    course(thenAndNow.map(({ dose }) => dose)),
    phase === 'current' ? describeSchedule(reminder) : words.medicine.phases[phase],
    joinDetails(
      adherence.percent !== null && words.adherence.counts(adherence),
      asNeeded > 0 && words.report.asNeeded(asNeeded),
    ),
    words.adherence.percent(adherence.percent),
  ];
}

/** For the doctor's report: the medicines taken now or between two dates, with their adherence. Null without any. */
export function medicinesSection(state: LogsOnly, from: CalendarDate, to: CalendarDate, now: Date): Markup | null {
  const events = selectDoseEvents(state, from, to, now);
  const rows = byName(selectEntries(state, reminderLog)).flatMap((reminder) => {
    const doses = ofReminder(events, reminder.id);
    const phase = phaseOf(reminder, localDate(now));
    return phase === 'current' || doses.length > 0 ? [rowOf(reminder, phase, doses)] : [];
  });
  if (rows.length === 0) return null;

  const { percent } = adherenceOf(events);
  return reportSection(
    words.report.title,
    reportTable(words.report.headings, rows),
    percent !== null && reportNote(words.report.overall(words.adherence.percent(percent))),
  );
}
