import { homePressure } from '@halewise/core/vitals/home-pressure';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { pregnancySection } from '@/src/pregnancy/report/pregnancy-section';
import { medicinesSection } from '@/src/reminders/medicines-section';
import type { Report } from '@/src/report/report-page';
import type { AppState } from '@/src/store/store';
import { selectDrifts } from '../drift';
import type { Period } from '../history/period';
import type { VitalHistory } from '../history/vital-history';
import { alertsSection, homePressureSection, readingsSection } from './vitals-sections';

const words = copy.vitals.exchange.report;

export function doctorReport(state: AppState, histories: VitalHistory[], { from, to }: Period, now: Date): Report {
  const { name, birthDate } = state.session.user ?? {};
  const home = homePressure(histories.find(({ type }) => type === 'bp')?.readings ?? [], to);
  const hasReadings = histories.length > 0;
  const sections = [
    pregnancySection(state, now),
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
