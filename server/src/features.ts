import { accountsFeature } from './accounts/feature';
import { ambulanceFeature } from './ambulance/feature';
import { authFeature } from './auth/feature';
import { babyFeature } from './baby/feature';
import { careFeature } from './care/feature';
import { documentsFeature } from './documents/feature';
import { drugsFeature } from './drugs/feature';
import type { Feature } from './feature';
import { filesFeature } from './files/feature';
import { inboxFeature } from './inbox/feature';
import { logsFeature } from './logs/feature';
import { moderationFeature } from './moderation/feature';
import { pregnancyFeature } from './pregnancy/feature';
import { privacyFeature } from './privacy/feature';
import { recordsFeature } from './records/feature';
import { remindersFeature } from './reminders/feature';
import { serviceFeature } from './service/feature';
import { symptomsFeature } from './symptoms/feature';
import { tilesFeature } from './tiles/feature';
import { toiletsFeature } from './toilets/feature';
import { usersFeature } from './users/feature';
import { vitalsFeature } from './vitals/feature';

export const features: Feature[] = [
  serviceFeature,
  authFeature,
  usersFeature,
  logsFeature,
  vitalsFeature,
  pregnancyFeature,
  babyFeature,
  remindersFeature,
  drugsFeature,
  accountsFeature,
  filesFeature,
  recordsFeature,
  documentsFeature,
  inboxFeature,
  tilesFeature,
  careFeature,
  ambulanceFeature,
  toiletsFeature,
  moderationFeature,
  symptomsFeature,
  privacyFeature,
];
