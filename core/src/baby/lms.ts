import { interpolate } from '../numbers/interpolate';

/** One row of a WHO table: the age or length, then the Box-Cox power, the median and the coefficient of variation. */
export type LmsRow = [
  at: number,
  boysL: number,
  boysM: number,
  boysS: number,
  girlsL: number,
  girlsM: number,
  girlsS: number,
];

export interface Lms {
  l: number;
  m: number;
  s: number;
}

function lmsIn([, boysL, boysM, boysS, girlsL, girlsM, girlsS]: LmsRow, sex: 'female' | 'male'): Lms {
  return sex === 'male' ? { l: boysL, m: boysM, s: boysS } : { l: girlsL, m: girlsM, s: girlsS };
}

/** On a straight line between the two nearest rows. Null outside the table. */
export function lmsAt(table: LmsRow[], sex: 'female' | 'male', at: number): Lms | null {
  const before = table.findLast((row) => row[0] <= at);
  const after = table.find((row) => row[0] >= at);
  if (!before || !after) return null;
  const share = before === after ? 0 : (at - before[0]) / (after[0] - before[0]);
  const [from, to] = [lmsIn(before, sex), lmsIn(after, sex)];
  return {
    l: interpolate(from.l, to.l, share),
    m: interpolate(from.m, to.m, share),
    s: interpolate(from.s, to.s, share),
  };
}

export function valueAtZ({ l, m, s }: Lms, z: number): number {
  return m * (1 + l * s * z) ** (1 / l);
}

/**
 * Beyond ±3, WHO measures in steps as wide as the one from 2 to 3, so that a skewed tail does not stretch the score.
 * For length and head, whose L is 1, that is the same as the plain formula.
 */
export function zScore(lms: Lms, value: number): number {
  const z = ((value / lms.m) ** lms.l - 1) / (lms.l * lms.s);
  if (Math.abs(z) <= 3) return z;
  const side = Math.sign(z);
  const [atTwo, atThree] = [valueAtZ(lms, 2 * side), valueAtZ(lms, 3 * side)];
  return 3 * side + (value - atThree) / Math.abs(atThree - atTwo);
}
