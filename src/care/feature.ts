import type { PhoneFeature } from '@/src/notifications/phone-feature';
import { selectLocalValue } from '@/src/store/local-values';
import { knownVisits } from './appointments/known-visits';
import { remindersOf } from './appointments/visit-reminders';

export const careFeature: PhoneFeature = {
  notices: (state) => selectLocalValue(state, knownVisits).flatMap(remindersOf),
};
