import { vitalType, type VitalType } from '../measures';
import type { Column, ColumnKind } from './columns';

export type VitalColumn = Column & { kind: VitalType };

/** Where in a row each part of its readings is. */
export interface Layout {
  date: Column;
  time?: Column;
  systolic?: Column;
  diastolic?: Column;
  /** The columns that each hold a whole reading. */
  vitals: VitalColumn[];
  note?: Column;
  posture?: Column;
  arm?: Column;
  meal?: Column;
}

export type LayoutProblem = 'no_vitals' | 'no_date' | 'repeated_vital';

const isVitalColumn = (column: Column): column is VitalColumn => vitalType.safeParse(column.kind).success;

export function layoutOf(columns: Column[]): Layout | LayoutProblem {
  const all = (wanted: ColumnKind): Column[] => columns.filter(({ kind }) => kind === wanted);
  const vitals = columns.filter(isVitalColumn);
  const measured = [...all('systolic'), ...all('diastolic'), ...vitals];
  const inZoneOfTime = all('date').filter(({ isUtc }) => isUtc === all('time')[0]?.isUtc);
  // A file's only time column holds its dates too.
  const [date] = [...inZoneOfTime, ...all('date'), ...all('time')];

  if (measured.length === 0) return 'no_vitals';
  if (!date) return 'no_date';
  // As in a diary with morning and evening side by side, whose readings do not share the row's time.
  if (new Set(measured.map(({ kind, unit }) => `${kind} ${unit}`)).size < measured.length) return 'repeated_vital';

  return {
    date,
    time: all('time').find((column) => column !== date),
    systolic: all('systolic')[0],
    diastolic: all('diastolic')[0],
    vitals,
    note: all('note')[0],
    posture: all('posture')[0],
    arm: all('arm')[0],
    meal: all('meal')[0],
  };
}
