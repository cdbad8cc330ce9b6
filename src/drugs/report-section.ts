import type { CalendarDate } from '@halewise/core/time/calendar';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import type { Markup } from '@/src/report/markup';
import { tableSection } from '@/src/report/parts';
import type { AppState } from '@/src/store/store';
import { isMajor } from './findings/named-finding';
import { findingTitle } from './findings/wording';
import { selectHealthProfile } from './profile/health-profile';
import { selectMyReview } from './review/my-review';

const { profile, report: words } = copy.drugs;

/** For the doctor's report: allergies, conditions and major findings. Null without any. */
export function prescribingSection(state: AppState, today: CalendarDate): Markup | null {
  const { allergies, conditions, otherConditions } = selectHealthProfile(state);
  const warnings = selectMyReview(state, today).findings.filter(isMajor).map(findingTitle);
  const rows = [
    [profile.allergies, joinDetails(...allergies.map(({ name }) => name))],
    [profile.conditions, joinDetails(...conditions.map((key) => copy.drugs.conditions[key]), otherConditions)],
    [words.warnings, joinDetails(...new Set(warnings))],
  ];
  const recorded = rows.filter(([, details]) => details);
  return tableSection(words.title, words.headings, recorded);
}
