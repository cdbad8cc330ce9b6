import { ADULT_LIMITS, type Limits } from './limits';
import type { Measure } from './measures';

export const ADULT_LIMITS_FROM_MONTHS = 12 * 12;

type Range = [low: number, high: number];

interface UsualRanges {
  resp: Range;
  hr: Range;
  systolic: Range;
}

// WHO, Pocket Book of Primary Health Care for Children and Adolescents (2022).
function usualRanges(years: number): UsualRanges {
  if (years >= 10) return { resp: [14, 25], hr: [60, 120], systolic: [80, 120] };
  if (years >= 5) return { resp: [17, 30], hr: [70, 140], systolic: [75, 110] };
  if (years >= 2) return { resp: [18, 40], hr: [90, 160], systolic: [70, 105] };
  if (years >= 1) return { resp: [20, 50], hr: [100, 170], systolic: [70, 105] };
  return { resp: [25, 60], hr: [110, 180], systolic: [50, 100] };
}

// NICE, Sepsis (NG51, 2016).
function criticalBreathing(years: number): number {
  if (years >= 3) return 40;
  return years >= 1 ? 50 : 60;
}

export function childLimits(ageMonths: number): Record<Measure, Limits> {
  const years = Math.floor(ageMonths / 12);
  const { resp, hr, systolic } = usualRanges(years);
  const shockPressure = years >= 1 ? 70 + 2 * years : undefined;

  // Pressure and breathing warn on reaching their high limit, so theirs is one above the usual range.
  return {
    ...ADULT_LIMITS,
    hr: { critLow: years < 5 ? 60 : 40, warnLow: hr[0], warnHigh: hr[1], critHigh: years < 1 ? 220 : 180 },
    resp: {
      critLow: ADULT_LIMITS.resp.critLow,
      warnLow: resp[0],
      warnHigh: Math.min(resp[1] + 1, criticalBreathing(years)),
      critHigh: criticalBreathing(years),
    },
    systolic: {
      critLow: shockPressure,
      warnLow: Math.max(systolic[0], shockPressure ?? 0),
      warnHigh: systolic[1] + 1,
      critHigh: ADULT_LIMITS.systolic.critHigh,
    },
    temp: ageMonths < 3 ? { critLow: 35.5, warnHigh: 37.5, critHigh: 38 } : ADULT_LIMITS.temp,
  };
}
