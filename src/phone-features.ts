import { vitalsFeature } from './vitals/feature';
import { pregnancyFeature } from './pregnancy/feature';
import { babyFeature } from './baby/feature';
import { remindersFeature } from './reminders/feature';
import { drugsFeature } from './drugs/feature';
import { documentsFeature } from './documents/feature';
import { careFeature } from './care/feature';
import { ambulanceFeature } from './ambulance/feature';
import { crewFeature } from './crew/feature';
import type { PhoneFeature } from './notifications/phone-feature';

export const phoneFeatures: PhoneFeature[] = [
  vitalsFeature,
  pregnancyFeature,
  babyFeature,
  remindersFeature,
  drugsFeature,
  documentsFeature,
  careFeature,
  ambulanceFeature,
  crewFeature,
];
