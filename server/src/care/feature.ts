import { facilityRoutes } from '../facilities/routes';
import type { Feature } from '../feature';
import { lapseRequestsJob } from './appointments/moves';
import { appointmentRoutes } from './appointments/routes';
import { doctorRoutes } from './doctors/routes';
import { editWorkplaceRoute } from './edit-workplace';
import { reviewRoutes } from './reviews/routes';
import { searchRoutes } from './search/routes';
import { slotRoutes } from './slots/routes';

const ROUTES = [
  facilityRoutes,
  editWorkplaceRoute,
  searchRoutes,
  doctorRoutes,
  slotRoutes,
  appointmentRoutes,
  reviewRoutes,
];

export const careFeature: Feature = {
  routes: (app, parts) => ROUTES.forEach((addRoutes) => addRoutes(app, parts)),
  jobs: [lapseRequestsJob],
};
