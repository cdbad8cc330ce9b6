import { measureReminderLog } from '@halewise/core/vitals/measure-reminder';
import { vitalLog } from '@halewise/core/vitals/reading';
import { thresholdLog } from '@halewise/core/vitals/threshold';
import { describeReading } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import { describeEntries, type PhoneFeature } from '@/src/notifications/phone-feature';
import { vitalNotices } from './follow-up/notices';

export const vitalsFeature: PhoneFeature = {
  notices: vitalNotices,
  describers: [
    describeEntries(vitalLog, (reading) => ({ title: describeReading(reading), editUrl: `/readings/${reading.id}` })),
    describeEntries(thresholdLog, ({ type }) => ({
      title: copy.vitals.thresholds.title,
      editUrl: `/thresholds/${type}`,
    })),
    describeEntries(measureReminderLog, () => ({ title: copy.vitals.reminders.title, editUrl: '/vitals/reminders' })),
  ],
};
