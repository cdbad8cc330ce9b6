import type { Feature } from '../feature';

export const symptomsFeature: Feature = { routes: () => undefined };
