import { correctedFrom } from '@halewise/core/baby/age';
import { LAST_SCORED_DAY, type Indicator } from '@halewise/core/baby/growth';
import type { GrowthPoint } from '@halewise/core/baby/growth-history';
import type { GrowthNotice } from '@halewise/core/baby/growth-notices';
import { percentileOf } from '@halewise/core/baby/percentile';
import { copy } from '@/src/i18n/copy';
import { formatNumber, joinDetails } from '@/src/i18n/format';
import type { NamedBaby } from '../select';

const words = copy.baby.growth;
const { notices, subjects, unscored } = words;

export function formatPercentile(z: number): string {
  const percentile = percentileOf(z);
  if (percentile < 1) return words.belowFirst;
  return percentile > 99 ? words.aboveLast : words.percentile(Math.round(percentile));
}

export function describeNotice(notice: GrowthNotice): { tone: 'danger' | 'caution'; title: string; message: string } {
  switch (notice.kind) {
    case 'newbornLoss':
      return {
        tone: 'danger',
        title: notices.newbornLoss(formatNumber(notice.percent)),
        message: notices.newbornLossAdvice,
      };
    case 'notRegained':
      return { tone: 'danger', title: notices.notRegained, message: notices.notRegainedAdvice };
    case 'implausible':
      return {
        tone: 'caution',
        title: notices.implausible(subjects[notice.indicator]),
        message: notices.implausibleAdvice,
      };
    case 'falling':
      return { tone: 'caution', title: notices.falling(subjects[notice.indicator]), message: notices.fallingAdvice };
    case 'low':
    case 'high':
      return {
        tone: notice.isSevere ? 'danger' : 'caution',
        title: notices[notice.kind](subjects[notice.indicator]),
        message: notice.isSevere ? notices.severeAdvice : notices.concernAdvice,
      };
  }
}

function whyUnscored({ ageDays }: GrowthPoint): string {
  if (ageDays < 0) return unscored.beforeDueDate;
  return ageDays > LAST_SCORED_DAY ? unscored.older : unscored.outsideTable;
}

/** The sentence under a chart. It never reassures while any notice stands. */
export function describeCurve(
  baby: NamedBaby,
  measured: GrowthPoint[],
  indicator: Indicator,
  hasNotice: boolean,
): string {
  const latest = measured.at(-1);
  if (baby.sex === 'other') return unscored.noStandard;
  if (latest?.scores[indicator] === null) return whyUnscored(latest);
  if (hasNotice) return words.seeNotice;
  return measured.length > 1 ? words.steady[baby.sex](baby.shownName) : words.firstPoint;
}

export function creditFor(baby: NamedBaby, latest: GrowthPoint): string | null {
  if (baby.sex === 'other') return null;
  return joinDetails(words.credit[baby.sex], correctedFrom(baby, latest.date) && words.byCorrectedAge);
}
