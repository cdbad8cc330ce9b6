import type { Feature } from '../feature';

export const careFeature: Feature = { routes: () => undefined };
