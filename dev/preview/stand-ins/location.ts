import type { Location } from '@/src/device/location';

export const location: Location = {};
