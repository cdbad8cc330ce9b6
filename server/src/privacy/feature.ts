import type { Feature } from '../feature';
import { deleteAccountCommand } from './deletion/command';
import { eraseClosedAccountsJob } from './deletion/erase';
import { clearExpiredHoldsJob } from './holds';
import { privacyRoutes } from './routes';

export const privacyFeature: Feature = {
  routes: privacyRoutes,
  jobs: [eraseClosedAccountsJob, clearExpiredHoldsJob],
  commands: [deleteAccountCommand],
};
