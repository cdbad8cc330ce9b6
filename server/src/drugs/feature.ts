import type { Feature } from '../feature';

export const drugsFeature: Feature = { routes: () => undefined };
