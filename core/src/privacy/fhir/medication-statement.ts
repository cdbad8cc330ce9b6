import { phaseOf, type Phase } from '../../reminders/current-medicines';
import { EVERY_WEEKDAY, type Reminder } from '../../reminders/reminder';
import type { CalendarDate } from '../../time/calendar';
import { referenceTo, type Resource } from './resource';

const STATUSES: Record<Phase, string> = { current: 'active', paused: 'on-hold', finished: 'completed' };
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const ANY_24_HOURS = { value: 24, unit: 'hours', system: 'http://unitsofmeasure.org', code: 'h' };

function whenTaken({ dailyLimit, everyDays, days, times }: Reminder): object {
  if (dailyLimit) {
    return { asNeededBoolean: true, maxDosePerPeriod: { numerator: { value: dailyLimit }, denominator: ANY_24_HOURS } };
  }
  const isOnSomeWeekdays = !everyDays && days.length < EVERY_WEEKDAY.length;
  const rhythm = isOnSomeWeekdays
    ? {
        frequency: times.length * days.length,
        period: 1,
        periodUnit: 'wk',
        dayOfWeek: days.map((day) => WEEKDAYS[day]),
      }
    : { frequency: times.length, period: everyDays ?? 1, periodUnit: 'd' };
  return { timing: { repeat: { ...rhythm, timeOfDay: times.map((time) => `${time}:00`) } } };
}

export function medicationStatement(patientId: string, reminder: Reminder, today: CalendarDate): Resource {
  const phase = phaseOf(reminder, today);
  return {
    resourceType: 'MedicationStatement',
    id: reminder.id,
    status: phase === 'current' && reminder.startDate > today ? 'intended' : STATUSES[phase],
    medicationCodeableConcept: { text: reminder.drugName },
    subject: referenceTo(patientId),
    effectivePeriod: { start: reminder.startDate, end: reminder.endDate ?? undefined },
    dosage: [{ text: reminder.dose, ...whenTaken(reminder) }],
  };
}
