import type { Feature } from '../feature';
import { mailUserJob } from './queue-mail';
import { inboxRoutes } from './routes';

export const inboxFeature: Feature = { routes: inboxRoutes, jobs: [mailUserJob] };
