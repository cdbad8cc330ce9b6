import type { Feature } from '../feature';
import { addModerator } from './add-moderator';
import { applicationRoutes } from './application-routes';
import { clearInvitationsJob } from './invitations';
import { teamRoutes } from './team-routes';

export const accountsFeature: Feature = {
  routes(app, parts) {
    applicationRoutes(app, parts);
    teamRoutes(app, parts);
  },
  jobs: [clearInvitationsJob],
  commands: [addModerator],
};
