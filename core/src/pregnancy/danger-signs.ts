import { z } from 'zod';
import type { MaternityStatus } from './maternity';

const SIGNS_MATTER_FOR_DAYS = 365;

export const signGroup = z.enum(['pregnant', 'after', 'baby']);
export type SignGroup = z.infer<typeof signGroup>;

/** Every sign needs care now. Which of them start with an ambulance and which with a call is our choice. */
export const SIGN_ACTIONS = ['ambulance', 'call'] as const;
export type SignAction = (typeof SIGN_ACTIONS)[number];

const MOTHER_AMBULANCE = ['fit', 'breathless', 'chest', 'headache', 'vision', 'bellyPain', 'selfHarm'] as const;
const MOTHER_CALL = ['fever', 'vomiting', 'swelling', 'leg', 'dizzy', 'exhausted'] as const;

/** CDC, Hear Her; WHO's antenatal care kit (2021) and Pocket Book of Primary Health Care (2022). */
export const DANGER_SIGNS = {
  pregnant: { ambulance: ['bleeding', ...MOTHER_AMBULANCE], call: ['movements', 'fluid', ...MOTHER_CALL] },
  after: { ambulance: ['heavyBleeding', ...MOTHER_AMBULANCE], call: ['discharge', ...MOTHER_CALL] },
  baby: {
    ambulance: [
      'babyBlue',
      'babyFit',
      'babyDrowsy',
      'babyEffort',
      'babyBreathing',
      'babyFever',
      'babyCold',
      'harmToBaby',
    ],
    call: ['babyFeeding', 'babyJaundice'],
  },
} as const satisfies Record<SignGroup, Record<SignAction, readonly string[]>>;

export type DangerSign = (typeof DANGER_SIGNS)[SignGroup][SignAction][number];

/** The lists to offer her, the most pressing first. After a loss she is shown nothing about babies. */
export function signGroupsFor(status: MaternityStatus, hasBaby: boolean): [SignGroup, ...SignGroup[]] {
  const wasPregnant = !status.isPregnant && (status.daysSincePregnancy ?? Infinity) <= SIGNS_MATTER_FOR_DAYS;
  if (wasPregnant) return hasBaby ? ['after', 'baby', 'pregnant'] : ['after'];
  return hasBaby && !status.isPregnant ? ['baby', 'pregnant', 'after'] : ['pregnant', 'after', 'baby'];
}
