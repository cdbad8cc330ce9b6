import { healthProfileLog } from '@halewise/core/users/health-profile';
import { copy } from '@/src/i18n/copy';
import { describeEntries, type PhoneFeature } from '@/src/notifications/phone-feature';
import { followMyMedicines } from './review/reviewer';

export const drugsFeature: PhoneFeature = {
  attach: followMyMedicines,
  describers: [
    describeEntries(healthProfileLog, () => ({ title: copy.drugs.profile.title, editUrl: '/health-profile' })),
  ],
};
