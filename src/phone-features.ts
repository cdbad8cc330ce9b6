import { ambulanceFeature } from './ambulance/feature';
import { babyFeature } from './baby/feature';
import { careFeature } from './care/feature';
import { crewFeature } from './crew/feature';
import { documentsFeature } from './documents/feature';
import { drugsFeature } from './drugs/feature';
import type { PhoneFeature } from './notifications/phone-feature';
import { pregnancyFeature } from './pregnancy/feature';
import { remindersFeature } from './reminders/feature';
import { vitalsFeature } from './vitals/feature';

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
