import type { Baby } from '@halewise/core/baby/baby';
import type { Birth } from '@halewise/core/pregnancy/births';
import type { PostnatalCheck } from '@halewise/core/pregnancy/postnatal-check';
import { formatBabyWeight } from '@/src/baby/units';
import { copy } from '@/src/i18n/copy';
import { formatClockTime, formatDate, joinDetails } from '@/src/i18n/format';
import type { Markup } from '@/src/report/markup';
import { tableSection } from '@/src/report/parts';
import { formatMeasured } from '../check-ups/wording';

const { report: words, postnatal, earlier } = copy.pregnancy;

function babyCells({ name, birthDate, birthTime, sex, birthWeightKg }: Baby): string[] {
  return [
    joinDetails(formatDate(birthDate, 'medium'), birthTime && formatClockTime(birthTime)),
    name ?? '',
    copy.baby.sexes[sex],
    birthWeightKg ? formatBabyWeight('kg', birthWeightKg) : '',
  ];
}

function checkCells(check: PostnatalCheck): string[] {
  const { pressure, temperature } = formatMeasured(check);
  return [
    formatDate(check.date, 'medium'),
    pressure,
    temperature,
    check.bleeding ? postnatal.bleedings[check.bleeding] : '',
    check.feeding ? postnatal.feedings[check.feeding] : '',
    check.notes ?? '',
  ];
}

/** Her mood answers are left out: whom to tell about those is for her to choose. */
export function postnatalSections(birth: Birth, checks: PostnatalCheck[]): (Markup | null)[] {
  return [
    tableSection(earlier.birth, words.babyHeadings, birth.babies.map(babyCells)),
    tableSection(postnatal.title, words.checkHeadings, checks.map(checkCells)),
  ];
}
