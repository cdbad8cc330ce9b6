import type { Maps } from '../maps';

export const maps: Maps = {};
