import { gestationalAge } from '@halewise/core/pregnancy/gestation';
import { endOf, type Pregnancy } from '@halewise/core/pregnancy/pregnancy';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import type { Stat } from '@/src/ui/Figure';

const words = copy.pregnancy;

/** "May 2026 to Feb 2027". */
export function describeSpan(pregnancy: Pregnancy): string {
  const end = endOf(pregnancy) ?? pregnancy.dueDate;
  return words.earlier.span(formatDate(pregnancy.lmpDate, 'shortMonthYear'), formatDate(end, 'shortMonthYear'));
}

/** Its dates, for a screen or a report. One that has ended is not shown the due date that never came. */
export function pregnancyFacts(pregnancy: Pregnancy, today: CalendarDate): Stat[] {
  const { lmpDate, dueDate, scanDueDate, status } = pregnancy;
  const end = endOf(pregnancy);
  const endLabels = {
    active: scanDueDate ? words.dueDateByScan : words.dueDate,
    delivered: words.earlier.birth,
    ended: words.earlier.ended,
  };
  return [
    { label: words.earlier.lastPeriod, value: formatDate(lmpDate, 'medium') },
    { label: endLabels[status], value: formatDate(end ?? dueDate, 'medium') },
    { label: words.report.gestation, value: words.weeksAndDays(gestationalAge(dueDate, end ?? today)) },
  ];
}
