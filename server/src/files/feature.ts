import type { Feature } from '../feature';
import { clearUnattachedJob, eraseFilesJob } from './remove';
import { fileRoutes } from './routes';

export const filesFeature: Feature = { routes: fileRoutes, jobs: [eraseFilesJob, clearUnattachedJob] };
