import type { Feature } from '../feature';

export const pregnancyFeature: Feature = { routes: () => undefined };
