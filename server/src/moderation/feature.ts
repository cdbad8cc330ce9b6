import type { Feature } from '../feature';
import { moderationRoutes } from './routes';

export const moderationFeature: Feature = { routes: moderationRoutes };
