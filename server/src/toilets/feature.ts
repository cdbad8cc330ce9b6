import type { Feature } from '../feature';

export const toiletsFeature: Feature = { routes: () => undefined };
