import { INDICATORS, plot, type Indicator } from '@halewise/core/baby/growth';
import { growthHistory, type GrowthPoint } from '@halewise/core/baby/growth-history';
import { growthNotices, scoreStanding } from '@halewise/core/baby/growth-notices';
import { judgeTemperature, type BabyTemperature } from '@halewise/core/baby/temperature';
import { vaccineCard, type CardDose } from '@halewise/core/baby/vaccine-card';
import { gestationalAge } from '@halewise/core/pregnancy/gestation';
import { localDate, type CalendarDate } from '@halewise/core/time/calendar';
import { copy } from '@/src/i18n/copy';
import { formatClockTime, formatDate, formatNumber, formatTime, joinDetails } from '@/src/i18n/format';
import { knownFacts } from '@/src/report/known-facts';
import { markup, type Markup } from '@/src/report/markup';
import { reportAlert, reportFigures, reportNote, reportSection, reportTable } from '@/src/report/parts';
import { reportChart } from '@/src/report/report-chart';
import type { Report } from '@/src/report/report-page';
import { chartUnit, growthPicture } from './growth/growth-picture';
import { describeNotice } from './growth/wording';
import type { BabyRecords, NamedBaby } from './select';
import { formatBabyWeight, formatIn, METRIC } from './units';
import { describeDose, doseName } from './vaccines/wording';
import { describeAge, formatSpan, formatTemperature } from './wording';

const { report: words, form, growth, vaccines } = copy.baby;
const CHART_HEIGHT = 160;
const TEMPERATURES_SHOWN = 10;

function birthSection({ birthDate, birthTime, birthWeightKg, dueDate, sex }: NamedBaby): Markup {
  const facts = knownFacts([
    [form.birthDate, formatDate(birthDate)],
    [form.birthTime, birthTime && formatClockTime(birthTime)],
    [form.sex, copy.baby.sexes[sex]],
    [form.birthWeight, birthWeightKg ? formatBabyWeight('kg', birthWeightKg) : null],
    [words.gestation, dueDate && copy.pregnancy.weeksAndDays(gestationalAge(dueDate, birthDate))],
  ]);
  return reportSection(words.birth, facts);
}

function growthCell(point: GrowthPoint, indicator: Indicator): string | Markup {
  const z = point.scores[indicator];
  const measured = indicator === 'weightForLength' ? null : plot(indicator, point);
  const text = joinDetails(
    measured && formatIn(chartUnit(indicator, METRIC), measured.value, 3),
    z !== null && words.z(formatNumber(z, 2)),
  );
  return z === null || scoreStanding(indicator, z) === 'usual' ? text : reportAlert(text);
}

function growthSection(baby: NamedBaby, history: GrowthPoint[]): Markup {
  const notices = growthNotices(baby.birthDate, history).map(describeNotice);
  const charts = INDICATORS.filter((indicator) => history.some((point) => plot(indicator, point))).map((indicator) => ({
    title: `${growth.indicators[indicator]}, ${chartUnit(indicator, METRIC)}`,
    picture: reportChart(growthPicture(baby, history, indicator, METRIC), CHART_HEIGHT),
  }));
  const rows = history.map((point) => [
    formatDate(point.date, 'medium'),
    formatSpan(baby.birthDate, point.date),
    ...INDICATORS.map((indicator) => growthCell(point, indicator)),
  ]);
  return reportSection(
    growth.title,
    ...notices.map(({ title }) => markup`<p>${reportAlert(title)}</p>`),
    reportFigures(charts),
    reportTable(words.growthHeadings, rows),
    reportNote(words.growthNote),
  );
}

function vaccineSection(card: CardDose[]): Markup {
  const rows = card.map((dose) => {
    const status = describeDose(dose, (date) => formatDate(date));
    return [doseName(dose.key), dose.status === 'overdue' ? reportAlert(status) : status];
  });
  return reportSection(vaccines.title, reportTable(words.vaccineHeadings, rows));
}

function temperatureSection(baby: NamedBaby, temperatures: BabyTemperature[]): Markup {
  const rows = temperatures.map((reading) => [
    joinDetails(formatDate(localDate(new Date(reading.takenAt))), formatTime(reading.takenAt)),
    judgeTemperature(baby, reading) ? reportAlert(formatTemperature(reading)) : formatTemperature(reading),
  ]);
  return reportSection(words.temperatures, reportTable(words.temperatureHeadings, rows));
}

export function healthCard(baby: NamedBaby, records: BabyRecords, today: CalendarDate): Report {
  const history = growthHistory(baby, records.growthEntries);
  const temperatures = records.temperatures.slice(-TEMPERATURES_SHOWN);
  const sections = [
    birthSection(baby),
    history.length > 0 && growthSection(baby, history),
    vaccineSection(vaccineCard(baby.birthDate, records, today)),
    temperatures.length > 0 && temperatureSection(baby, temperatures),
  ];
  return {
    title: words.title,
    subject: joinDetails(baby.shownName, describeAge(baby, today), formatDate(today)),
    sections: sections.filter((section) => section !== false),
  };
}
