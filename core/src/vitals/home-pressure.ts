import { mean } from '../numbers/statistics';
import { addDays, localDate, type CalendarDate } from '../time/calendar';
import { standardValue } from './measures';
import type { Reading } from './reading';

// NICE, Hypertension in Adults: seven days, four at least, without the first.
const DAYS = 7;
export const MIN_HOME_PRESSURE_DAYS = 4;
export const RAISED_AT_HOME: Pressure = { value1: 135, value2: 85 };
const MORNING_ENDS_AT_HOUR = 12;
const EVENING_STARTS_AT_HOUR = 17;

export interface Pressure {
  value1: number;
  value2: number;
}

export interface HomePressure {
  overall: Pressure;
  mornings: Pressure | null;
  evenings: Pressure | null;
  isRaised: boolean;
}

const dateOf = ({ takenAt }: Reading): CalendarDate => localDate(new Date(takenAt));
const hourOf = ({ takenAt }: Reading): number => new Date(takenAt).getHours();

function average(pressures: Reading[]): Pressure | null {
  if (pressures.length === 0) return null;
  return {
    value1: Math.round(mean(pressures.map((pressure) => standardValue(pressure, 'systolic')))),
    value2: Math.round(mean(pressures.map((pressure) => standardValue(pressure, 'diastolic')))),
  };
}

/** The seven-day home average from pressures given oldest first. Null with fewer than four days of them. */
export function homePressure(pressures: readonly Reading[], today: CalendarDate): HomePressure | null {
  const start = addDays(today, 1 - DAYS);
  const week = pressures.filter((pressure) => dateOf(pressure) >= start);
  const dates = [...new Set(week.map(dateOf))];
  const counted = week.filter((pressure) => dateOf(pressure) !== dates[0]);
  const overall = average(counted);
  if (!overall || dates.length < MIN_HOME_PRESSURE_DAYS) return null;

  return {
    overall,
    mornings: average(counted.filter((pressure) => hourOf(pressure) < MORNING_ENDS_AT_HOUR)),
    evenings: average(counted.filter((pressure) => hourOf(pressure) >= EVENING_STARTS_AT_HOUR)),
    isRaised: overall.value1 >= RAISED_AT_HOME.value1 || overall.value2 >= RAISED_AT_HOME.value2,
  };
}
