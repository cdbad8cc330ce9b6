import type { Feature } from '../feature';

export const ambulanceFeature: Feature = { routes: () => undefined };
