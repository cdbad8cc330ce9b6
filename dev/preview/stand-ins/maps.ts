import type { Maps } from '@/src/device/maps';

export const maps: Maps = {};
