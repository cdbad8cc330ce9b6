import type { Feature } from '../feature';
import { recordRoutes } from './routes';

export const recordsFeature: Feature = { routes: recordRoutes };
