import { z } from 'zod';
import { defineLocalValue } from '@/src/store/local-values';

export const GRACE_MINUTES = [0, 1, 5] as const;

export const isLockOn = defineLocalValue('isLockOn', z.boolean(), false);

/** How long the app may be away and stay unlocked. On Android even the camera or a file picker counts as away. */
export const lockGraceMinutes = defineLocalValue('lockGraceMinutes', z.literal(GRACE_MINUTES), 1);
