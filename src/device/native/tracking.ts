import type { Tracking } from '../tracking';

export const tracking: Tracking = {};
