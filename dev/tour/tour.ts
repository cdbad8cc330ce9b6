import { localDate } from '@halewise/core/time/calendar';
import { LOGINS } from '../logins';
import { tourAccount, tourApplications, tourTeam } from './accounts';
import { tourAmbulance } from './ambulance';
import { tourCare } from './care';
import { tourDrugs } from './drugs';
import { tourLogs } from './logs';
import { tourRecords } from './records';
import { tourSymptoms } from './symptoms';
import { tourToilets } from './toilets';
import { signIn, type Tour, type Venue } from './visitor';

const STOPS = [
  tourAccount,
  tourApplications,
  tourTeam,
  tourLogs,
  tourDrugs,
  tourRecords,
  tourCare,
  tourAmbulance,
  tourToilets,
  tourSymptoms,
];

/** Makes a call that succeeds to each route. It can be taken ten times in an hour before a rate limit stops it. */
export async function takeTour(venue: Venue): Promise<void> {
  const tour: Tour = {
    ...venue,
    today: localDate(venue.now()),
    patient: await signIn(venue, LOGINS.chronic.email),
    staff: await signIn(venue, LOGINS.staff.email),
    crew: await signIn(venue, LOGINS.crew.email),
    moderator: await signIn(venue, LOGINS.moderator.email),
  };
  for (const path of ['/health', '/service', '/openapi.json', '/tiles/region']) {
    await venue.send({ route: `GET ${path}` });
  }
  for (const visit of STOPS) await visit(tour);
}
