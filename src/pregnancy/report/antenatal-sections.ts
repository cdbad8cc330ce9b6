import { gestationalAge } from '@halewise/core/pregnancy/gestation';
import { worryIn } from '@halewise/core/pregnancy/movements';
import type { Pregnancy } from '@halewise/core/pregnancy/pregnancy';
import type { AntenatalVisit } from '@halewise/core/pregnancy/visit';
import { visitFindings } from '@halewise/core/pregnancy/visit-findings';
import { startingBmi } from '@halewise/core/pregnancy/weight-gain';
import { localDate, type CalendarDate } from '@halewise/core/time/calendar';
import { formatIn } from '@/src/baby/units';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatNumber } from '@/src/i18n/format';
import { knownFacts } from '@/src/report/known-facts';
import { markup, type Markup } from '@/src/report/markup';
import { reportAlert, reportFigures, reportSection, tableSection } from '@/src/report/parts';
import { reportChart } from '@/src/report/report-chart';
import { formatMeasured } from '../check-ups/wording';
import { pregnancyFacts } from '../details/pregnancy-facts';
import type { PregnancyRecords } from '../select';
import { formatGain, gainPicture, weighingsOf } from '../weight/weight-history';

const words = copy.pregnancy;

/** Its dates and starting point, and what her latest tests call for. */
export function pregnancyOverview(pregnancy: Pregnancy, visits: AntenatalVisit[], today: CalendarDate): Markup {
  const { expectedBabies = 1 } = pregnancy;
  const [, twins, more] = words.form.babyCounts;
  const bmi = startingBmi(pregnancy);
  const facts = knownFacts([
    ...pregnancyFacts(pregnancy, today).map(({ label, value }): [string, string] => [label, value]),
    [words.babies, expectedBabies > 1 && (expectedBabies === 2 ? twins : more)],
    [words.report.startingBmi, bmi !== null && formatNumber(bmi)],
  ]);
  const findings = visitFindings(visits).map((one) => markup`<p>${reportAlert(words.report.findings[one])}</p>`);
  return markup`${facts}${findings}`;
}

function visitCells({ dueDate }: Pregnancy, visit: AntenatalVisit): string[] {
  const { weeks, days } = gestationalAge(dueDate, visit.date);
  return [
    formatDate(visit.date, 'medium'),
    `${weeks}+${days}`,
    visit.weightKg ? formatIn('kg', visit.weightKg) : '',
    formatMeasured(visit).pressure,
    visit.haemoglobin ? formatNumber(visit.haemoglobin) : '',
    visit.urineProtein ? words.visits.proteinResults[visit.urineProtein] : '',
    visit.notes ?? '',
  ];
}

function weightSection(pregnancy: Pregnancy, records: PregnancyRecords): Markup | null {
  const weighings = weighingsOf(pregnancy, records);
  const [startKg, latest] = [pregnancy.startWeightKg, weighings.at(-1)];
  if (!startKg || !latest) return null;
  const title = `${formatGain('kg', latest.weightKg - startKg)} kg`;
  const picture = reportChart(gainPicture(pregnancy, startKg, weighings, 'kg'));
  return reportSection(words.weight.title, reportFigures([{ title, picture }]));
}

export function antenatalSections(
  pregnancy: Pregnancy,
  records: PregnancyRecords,
  today: CalendarDate,
): (Markup | null)[] {
  const visits = records.visits.map((visit) => visitCells(pregnancy, visit));
  const worries = records.movementCounts.flatMap((count) => {
    const worry = worryIn(count, pregnancy.dueDate);
    return worry ? [[formatDate(localDate(new Date(count.startedAt)), 'medium'), words.movements.outcomes[worry]]] : [];
  });
  const questions = records.questions.filter(({ isAsked }) => !isAsked).map(({ text }) => markup`<p>${text}</p>`);
  return [
    reportSection(words.title, pregnancyOverview(pregnancy, records.visits, today)),
    tableSection(words.visits.title, words.report.visitHeadings, visits),
    weightSection(pregnancy, records),
    tableSection(words.report.movementWorries, words.report.movementHeadings, worries),
    questions.length > 0 ? reportSection(words.questions.title, ...questions) : null,
  ];
}
