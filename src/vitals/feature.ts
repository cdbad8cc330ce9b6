import { vitalLog } from '@halewise/core/vitals/reading';
import { describeReading } from '@/src/alerts/wording';
import { describeEntries, type PhoneFeature } from '@/src/notifications/phone-feature';

export const vitalsFeature: PhoneFeature = {
  describers: [
    describeEntries(vitalLog, (reading) => ({
      title: describeReading(reading),
      editUrl: `/readings/${reading.id}/edit`,
    })),
  ],
};
