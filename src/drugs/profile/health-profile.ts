import { healthProfile, healthProfileLog } from '@halewise/core/users/health-profile';
import type { z } from 'zod';
import { selectEntries } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';

export const healthDetails = healthProfile.pick({ allergies: true, conditions: true, otherConditions: true });
export type HealthDetails = z.infer<typeof healthDetails>;

const NOTHING_RECORDED: HealthDetails = { allergies: [], conditions: [] };

export function selectHealthProfile(state: AppState): HealthDetails {
  return selectEntries(state, healthProfileLog).at(-1) ?? NOTHING_RECORDED;
}
