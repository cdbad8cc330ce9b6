import { emergencyContactLog } from '@halewise/core/ambulance/emergency-card';
import { copy } from '@/src/i18n/copy';
import { describeEntries, type PhoneFeature } from '@/src/notifications/phone-feature';
import { nudgesFor } from './nudge';

export const ambulanceFeature: PhoneFeature = {
  notices: nudgesFor,
  describers: [
    describeEntries(emergencyContactLog, () => ({
      title: copy.ambulance.contact.title,
      editUrl: '/emergency-card/contact',
    })),
  ],
};
