import type { Feature } from '../feature';
import { symptomRoutes } from './routes';

export const symptomsFeature: Feature = { routes: symptomRoutes };
