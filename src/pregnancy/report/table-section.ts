import type { Markup } from '@/src/report/markup';
import { reportSection, reportTable } from '@/src/report/parts';

/** Null when there are no rows, so that a summary holds only what she recorded. */
export function tableSection(title: string, headings: string[], rows: (string | Markup)[][]): Markup | null {
  return rows.length > 0 ? reportSection(title, reportTable(headings, rows)) : null;
}
