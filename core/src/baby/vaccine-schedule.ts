import { addDays, addMonths, type CalendarDate } from '../time/calendar';

export interface Span {
  amount: number;
  unit: 'week' | 'month';
}

const weeks = (amount: number): Span => ({ amount, unit: 'week' });
const months = (amount: number): Span => ({ amount, unit: 'month' });

export function dateAfter(date: CalendarDate, { amount, unit }: Span): CalendarDate {
  return unit === 'week' ? addDays(date, amount * 7) : addMonths(date, amount);
}

export interface DoseTiming {
  age: Span;
  /** The end of the range, where WHO gives a range of ages. */
  byAge?: Span;
  minAge?: Span;
  /** Since the dose before. */
  minGap?: Span;
  /** Given only in some countries, so never overdue. */
  isOptional?: boolean;
}

const AT_BIRTH: DoseTiming = { age: weeks(0) };
const FOLLOWING_DOSES: DoseTiming[] = [
  { age: weeks(10), minGap: weeks(4) },
  { age: weeks(14), minGap: weeks(4) },
];
const INFANT_SERIES: DoseTiming[] = [{ age: weeks(6), minAge: weeks(6) }, ...FOLLOWING_DOSES];

export const VACCINES = [
  'bcg',
  'hepb',
  'opv0',
  'dtp',
  'hib',
  'opv',
  'pcv',
  'rota',
  'ipv',
  'measles',
  'rubella',
] as const;
export type Vaccine = (typeof VACCINES)[number];

/** WHO, Table 2: Recommended Routine Immunizations for Children (December 2025). */
export const SCHEDULE: Record<Vaccine, DoseTiming[]> = {
  bcg: [AT_BIRTH],
  hepb: [AT_BIRTH, { age: weeks(6), minGap: weeks(4) }, ...FOLLOWING_DOSES],
  opv0: [{ ...AT_BIRTH, isOptional: true }],
  dtp: [...INFANT_SERIES, { age: months(12), byAge: months(23), minAge: months(12), minGap: weeks(4) }],
  hib: INFANT_SERIES,
  opv: INFANT_SERIES,
  pcv: INFANT_SERIES,
  rota: INFANT_SERIES,
  ipv: [
    { age: weeks(14), minAge: weeks(6) },
    { age: months(9), minGap: months(4) },
  ],
  measles: [
    { age: months(9), byAge: months(12) },
    { age: months(15), byAge: months(18), minGap: weeks(4) },
  ],
  rubella: [{ age: months(9), byAge: months(12) }],
};

/** `bcg` for a vaccine with one dose, and `dtp-2` for one of several. */
export function doseKey(vaccine: Vaccine, number: number): string {
  return SCHEDULE[vaccine].length === 1 ? vaccine : `${vaccine}-${number}`;
}
