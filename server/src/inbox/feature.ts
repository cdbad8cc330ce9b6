import type { Feature } from '../feature';
import { mailNoticeJob } from './notify';

export const inboxFeature: Feature = { routes: () => undefined, jobs: [mailNoticeJob] };
