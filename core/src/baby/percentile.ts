/** The lines of WHO's percentile charts, with their z-scores. */
export const PERCENTILE_LINES = { 3: -1.881, 15: -1.036, 50: 0, 85: 1.036, 97: 1.881 } as const;

/** The normal distribution from 0 to 100, by a logistic fit that is within 0.02 of it. */
export function percentileOf(z: number): number {
  return 100 / (1 + Math.exp(-(1.5976 * z + 0.07056 * z ** 3)));
}

export function linesFallenThrough(fromZ: number, toZ: number): number {
  return Object.values(PERCENTILE_LINES).filter((z) => fromZ > z && toZ < z).length;
}
