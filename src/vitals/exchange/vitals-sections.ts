import { localDate } from '@halewise/core/time/calendar';
import { directionOf } from '@halewise/core/vitals/alerts';
import type { Drift } from '@halewise/core/vitals/drift';
import { RAISED_AT_HOME, type HomePressure } from '@halewise/core/vitals/home-pressure';
import type { Reading } from '@halewise/core/vitals/reading';
import { describeReading, formatValues } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import { formatDate, formatNumber, formatTime } from '@/src/i18n/format';
import type { Markup } from '@/src/report/markup';
import { reportAlert, reportFacts, reportFigures, reportNote, reportSection, reportTable } from '@/src/report/parts';
import { reportChart } from '@/src/report/report-chart';
import { homePressureStats } from '../history/home-pressure-stats';
import type { VitalHistory } from '../history/vital-history';

// These leave room within two pages for a long list of medicines.
const MAX_ALERTS_LISTED = 10;
const MAX_NOTE_SHOWN = 60;
const MAX_WIDE_CHARTS = 4;
const NARROW_CHART = { height: 115, width: 220 };

const words = copy.vitals.exchange.report;
const titleOf = ({ type, unit }: VitalHistory): string => `${copy.vitals.names[type]} (${unit})`;

export const alertsIn = ({ readings }: VitalHistory): Reading[] =>
  readings.filter(({ alertLevel }) => alertLevel !== 'none');

function charts(histories: VitalHistory[]): Markup {
  const isCrowded = histories.length > MAX_WIDE_CHARTS;
  const size = isCrowded ? NARROW_CHART : undefined;
  const figures = histories.map((history) => ({
    title: titleOf(history),
    picture: reportChart(history.picture, size?.height, size?.width),
  }));
  return reportFigures(figures, isCrowded ? 3 : 2);
}

export function readingsSection(histories: VitalHistory[], drifts: Drift[]): Markup {
  const rows = histories.map((history) => {
    const { lowest, average, highest } = history.summary;
    return [
      titleOf(history),
      formatNumber(history.readings.length),
      ...[lowest, average, highest].map(formatValues),
      formatNumber(alertsIn(history).length),
    ];
  });
  const adrift = drifts.map(({ type, direction, days }) => words.adrift(copy.vitals.names[type], direction, days));
  return reportSection(
    words.readings,
    reportTable(words.summaryHeadings, rows),
    adrift.length > 0 && reportNote(adrift.join(' ')),
    charts(histories),
    reportNote(words.chartKey),
  );
}

export function homePressureSection(home: HomePressure): Markup {
  const verdict = words.homeVerdict(home.isRaised, formatValues(RAISED_AT_HOME));
  return reportSection(words.homePressure, reportFacts(homePressureStats(home)), reportNote(verdict));
}

function alertRow(alert: Reading): (string | Markup)[] {
  const note = [...(alert.note ?? '')];
  return [
    `${formatDate(localDate(new Date(alert.takenAt)), 'medium')}, ${formatTime(alert.takenAt)}`,
    describeReading(alert),
    alert.alertLevel === 'critical' ? reportAlert(copy.alerts.critical) : copy.alerts.directions[directionOf(alert)],
    note.length > MAX_NOTE_SHOWN ? `${note.slice(0, MAX_NOTE_SHOWN).join('')}…` : note.join(''),
  ];
}

export function alertsSection(histories: VitalHistory[]): Markup {
  const rankOf = ({ alertLevel, takenAt }: Reading): string => `${alertLevel === 'critical' ? 1 : 0}${takenAt}`;
  const alerts = histories.flatMap(alertsIn).sort((a, b) => (rankOf(a) > rankOf(b) ? -1 : 1));
  const unlisted = alerts.length - MAX_ALERTS_LISTED;
  if (alerts.length === 0) return reportSection(words.alerts, reportNote(words.noAlerts));
  return reportSection(
    words.alerts,
    reportTable(words.alertHeadings, alerts.slice(0, MAX_ALERTS_LISTED).map(alertRow)),
    unlisted > 0 && reportNote(words.moreAlerts(unlisted)),
  );
}
