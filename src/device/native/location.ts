import type { Location } from '../location';

export const location: Location = {};
