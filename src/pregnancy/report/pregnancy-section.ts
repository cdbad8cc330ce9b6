import { localDate } from '@halewise/core/time/calendar';
import { selectIsMaternalOn, selectMaternityStatus } from '@/src/alerts/maternal';
import { copy } from '@/src/i18n/copy';
import { knownFacts } from '@/src/report/known-facts';
import type { Markup } from '@/src/report/markup';
import { reportNote, reportSection } from '@/src/report/parts';
import type { AppState } from '@/src/store/store';
import { selectActivePregnancy, selectPregnancyRecords } from '../select';
import { pregnancyOverview } from './antenatal-sections';

const words = copy.pregnancy.report;

/** For the doctor's report. Null unless she is pregnant, lately was, or is breastfeeding. */
export function pregnancySection(state: AppState, now: Date): Markup | null {
  const today = localDate(now);
  const pregnancy = selectActivePregnancy(state);
  const isMaternal = selectIsMaternalOn(state, today);
  const { gaveBirthInLastYear, daysSincePregnancy, isBreastfeeding } = selectMaternityStatus(state, today);
  if (!isMaternal && !gaveBirthInLastYear && !isBreastfeeding) return null;

  return reportSection(
    copy.pregnancy.title,
    pregnancy !== undefined && pregnancyOverview(pregnancy, selectPregnancyRecords(state, pregnancy.id).visits, today),
    knownFacts([
      [words.lastPregnancy, !pregnancy && daysSincePregnancy !== null && copy.baby.age.days(daysSincePregnancy)],
      [words.breastfeeding, isBreastfeeding && copy.common.yes],
    ]),
    isMaternal && reportNote(words.limitsNote),
  );
}
