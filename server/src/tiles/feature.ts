import type { Feature } from '../feature';

export const tilesFeature: Feature = { routes: () => undefined };
