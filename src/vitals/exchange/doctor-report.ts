import { localDate } from '@halewise/core/time/calendar';
import { homePressure } from '@halewise/core/vitals/home-pressure';
import type { Person } from '@halewise/core/vitals/judge';
import { vitalType } from '@halewise/core/vitals/measures';
import type { Reading } from '@halewise/core/vitals/reading';
import { prescribingSection } from '@/src/drugs/report-section';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { pregnancySection } from '@/src/pregnancy/report/pregnancy-section';
import { medicinesSection } from '@/src/reminders/medicines-section';
import type { Report } from '@/src/report/report-page';
import type { Months } from '@/src/store/logs/logs-slice';
import type { AppState } from '@/src/store/store';
import { selectDrifts } from '../drift';
import { startOf, type Period } from '../history/period';
import { vitalHistory, type VitalHistory } from '../history/vital-history';
import { readingsSince } from '../readings-by-type';
import { alertsSection, homePressureSection, readingsSection } from './vitals-sections';

const words = copy.vitals.exchange.report;

/** Each vital measured in a period. Their charts share an axis that starts at the first reading, so none is half empty. */
export function historiesIn(months: Months<Reading>, period: Period, person: Person): VitalHistory[] {
  const since = startOf(period).toISOString();
  const [first] = vitalType.options.flatMap((type) => readingsSince(months, type, since)[0]?.takenAt ?? []).sort();
  const measured = { ...period, from: localDate(new Date(first ?? since)) };
  return vitalType.options.flatMap((type) => vitalHistory(months, type, measured, person) ?? []);
}

export function doctorReport(state: AppState, histories: VitalHistory[], { from, to }: Period, now: Date): Report {
  const { name, birthDate } = state.session.user ?? {};
  const home = homePressure(histories.find(({ type }) => type === 'bp')?.readings ?? [], to);
  const hasReadings = histories.length > 0;
  const sections = [
    pregnancySection(state, now),
    prescribingSection(state, to),
    hasReadings ? readingsSection(histories, selectDrifts(state, to)) : null,
    home && homePressureSection(home),
    hasReadings ? alertsSection(histories) : null,
    medicinesSection(state, from, to, now),
  ];

  return {
    title: words.pdfTitle,
    subject: joinDetails(
      name,
      birthDate && words.born(formatDate(birthDate)),
      words.period(formatDate(from), formatDate(to)),
    ),
    sections: sections.filter((section) => section !== null),
  };
}
