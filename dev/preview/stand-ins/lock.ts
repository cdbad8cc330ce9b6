import type { Lock } from '@/src/device/lock';

export const lock: Lock = {};
