import { isMaternalOn, maternalPeriods, type MaternalPeriod } from '@halewise/core/pregnancy/maternity';
import { localDate, type CalendarDate } from '@halewise/core/time/calendar';
import { vitalLog } from '@halewise/core/vitals/reading';
import { selectBirthRecords } from '@/src/alerts/maternal';
import { alertTitle } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import type { Markup } from '@/src/report/markup';
import { reportAlert, tableSection } from '@/src/report/parts';
import type { Report } from '@/src/report/report-page';
import { selectEntries } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';
import { selectBirths, selectChecks, selectPregnancyRecords } from '../select';
import { antenatalSections } from './antenatal-sections';
import { postnatalSections } from './postnatal-sections';

const words = copy.pregnancy.report;
const WARNINGS_SHOWN = 15;

/** Every critical reading of the period, and its latest warnings. */
function alertSection(state: AppState, periods: MaternalPeriod[]): Markup | null {
  const rows = selectEntries(state, vitalLog)
    .filter(({ alertLevel, takenAt }) => alertLevel !== 'none' && isMaternalOn(periods, localDate(new Date(takenAt))))
    .filter(({ alertLevel }, place, all) => alertLevel === 'critical' || place >= all.length - WARNINGS_SHOWN)
    .map((alert) => {
      const text = joinDetails(alertTitle(alert), alert.hasPreEclampsiaSigns && words.withSigns);
      return [
        formatDate(localDate(new Date(alert.takenAt)), 'medium'),
        alert.alertLevel === 'critical' ? reportAlert(text) : text,
      ];
    });
  return tableSection(words.alerts, words.alertHeadings, rows);
}

/** `id` is a pregnancy's or a birth's. A birth after a tracked pregnancy shares its id, and the summary covers both. */
export function maternitySummary(state: AppState, id: string, today: CalendarDate): Report {
  const { user } = state.session;
  const pregnancies = selectBirthRecords(state).pregnancies.filter((one) => one.id === id);
  const birth = selectBirths(state).find((one) => one.id === id);
  const sections = [
    ...pregnancies.flatMap((pregnancy) => antenatalSections(pregnancy, selectPregnancyRecords(state, id), today)),
    ...(birth ? postnatalSections(birth, selectChecks(state, id)) : []),
    alertSection(state, maternalPeriods({ pregnancies, babies: birth?.babies ?? [] })),
  ];
  return {
    title: words.title,
    subject: joinDetails(
      user?.name,
      user?.birthDate && copy.baby.report.born(formatDate(user.birthDate)),
      user?.bloodGroup && words.bloodGroup(user.bloodGroup),
      words.madeOn(formatDate(today)),
    ),
    sections: sections.filter((section) => section !== null),
  };
}
