import type { Feature } from '../feature';

export const babyFeature: Feature = { routes: () => undefined };
