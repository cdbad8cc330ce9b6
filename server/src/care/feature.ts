import { facilityRoutes } from '../facilities/routes';
import type { Feature } from '../feature';

export const careFeature: Feature = { routes: facilityRoutes };
