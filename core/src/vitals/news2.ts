/** A set of observations. One that was not taken is left out, and adds no points. */
export interface News2Set {
  resp?: number;
  spo2?: number;
  /** Scale 2 is only for people prescribed a target of 88–92%. */
  spo2Scale?: 1 | 2;
  onOxygen?: boolean;
  systolic?: number;
  pulse?: number;
  alert?: boolean;
  tempC?: number;
}

export const NEWS2_PARTS = ['resp', 'spo2', 'onOxygen', 'systolic', 'pulse', 'tempC', 'alert'] as const;
export type News2Part = (typeof NEWS2_PARTS)[number];
export type News2Band = 'low' | 'low-medium' | 'medium' | 'high';

type Scale = [upTo: number, points: number][];

// Royal College of Physicians, National Early Warning Score 2 (2017).
// prettier-ignore
const SCALES = {
  resp: [[8, 3], [11, 1], [20, 0], [24, 2], [Infinity, 3]],
  spo2: [[91, 3], [93, 2], [95, 1], [Infinity, 0]],
  spo2Scale2OnAir: [[83, 3], [85, 2], [87, 1], [Infinity, 0]],
  spo2Scale2OnOxygen: [[83, 3], [85, 2], [87, 1], [92, 0], [94, 1], [96, 2], [Infinity, 3]],
  systolic: [[90, 3], [100, 2], [110, 1], [219, 0], [Infinity, 3]],
  pulse: [[40, 3], [50, 1], [90, 0], [110, 1], [130, 2], [Infinity, 3]],
  tempC: [[35, 3], [36, 1], [38, 0], [39, 1], [Infinity, 2]],
} satisfies Record<string, Scale>;

const POINTS_FOR_OXYGEN = 2;
const MOST_POINTS_FOR_ONE_PART = 3;

function pointsOn(scale: Scale, value: number | undefined): number | null {
  return value === undefined ? null : (scale.find(([upTo]) => value <= upTo)?.[1] ?? null);
}

function pointsWhen(answer: boolean | undefined, scoringAnswer: boolean, points: number): number | null {
  if (answer === undefined) return null;
  return answer === scoringAnswer ? points : 0;
}

function oxygenScale({ spo2Scale, onOxygen }: News2Set): Scale {
  if (spo2Scale !== 2) return SCALES.spo2;
  return onOxygen ? SCALES.spo2Scale2OnOxygen : SCALES.spo2Scale2OnAir;
}

/** Each part's points, or null for one that was not taken. */
export function news2Points(set: News2Set): Record<News2Part, number | null> {
  return {
    resp: pointsOn(SCALES.resp, set.resp),
    spo2: pointsOn(oxygenScale(set), set.spo2),
    onOxygen: pointsWhen(set.onOxygen, true, POINTS_FOR_OXYGEN),
    systolic: pointsOn(SCALES.systolic, set.systolic),
    pulse: pointsOn(SCALES.pulse, set.pulse),
    tempC: pointsOn(SCALES.tempC, set.tempC),
    alert: pointsWhen(set.alert, false, MOST_POINTS_FOR_ONE_PART),
  };
}

/** For a partial set, the total and band are the least that they could be. */
export function scoreNews2(set: News2Set): { total: number; band: News2Band } {
  const points = Object.values(news2Points(set)).filter((part) => part !== null);
  const total = points.reduce((sum, part) => sum + part, 0);
  if (total >= 7) return { total, band: 'high' };
  if (total >= 5) return { total, band: 'medium' };
  return { total, band: points.includes(MOST_POINTS_FOR_ONE_PART) ? 'low-medium' : 'low' };
}
