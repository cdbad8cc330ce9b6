import type { Feature } from '../feature';
import { clearRateCountsJob } from '../rate-limits/clean-up';
import { changeEmail } from './change-email';
import { clearExpiredSignInsJob } from './clean-up';
import { authRoutes } from './routes';
import { signedInPhoneRoutes } from './signed-in-phones';

export const authFeature: Feature = {
  routes(app, parts) {
    authRoutes(app, parts);
    signedInPhoneRoutes(app, parts);
  },
  jobs: [clearExpiredSignInsJob, clearRateCountsJob],
  commands: [changeEmail],
};
