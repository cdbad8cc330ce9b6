import type { Feature } from '../feature';
import { crewRoutes } from './crew-routes';
import { moderatorRoutes } from './moderator-routes';
import { patientRoutes } from './patient-routes';
import { tidyDispatchJob } from './tidy-job';

export const ambulanceFeature: Feature = {
  routes(app, parts) {
    patientRoutes(app, parts);
    crewRoutes(app, parts);
    moderatorRoutes(app, parts);
  },
  jobs: [tidyDispatchJob],
};
