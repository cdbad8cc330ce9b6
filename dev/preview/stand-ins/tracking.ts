import type { Tracking } from '@/src/device/tracking';

export const tracking: Tracking = {};
