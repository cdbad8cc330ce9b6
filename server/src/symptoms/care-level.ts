/** From the least care to the most. */
export const CARE_LEVELS = ['self_care', 'doctor_soon', 'doctor_today', 'emergency'] as const;
export type Care = (typeof CARE_LEVELS)[number];

export function isAtLeast(care: Care, level: Care): boolean {
  return CARE_LEVELS.indexOf(care) >= CARE_LEVELS.indexOf(level);
}
