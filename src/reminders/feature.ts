import { markLog } from '@halewise/core/reminders/mark';
import { reminderLog, versionLog } from '@halewise/core/reminders/reminder';
import { stockLog } from '@halewise/core/reminders/stock';
import { copy } from '@/src/i18n/copy';
import { formatClockTime, formatDate, joinDetails } from '@/src/i18n/format';
import { describeEntries, type PhoneFeature } from '@/src/notifications/phone-feature';
import { medicineNotices } from './notices/wanted-notices';

const words = copy.reminders.unsent;

export const remindersFeature: PhoneFeature = {
  notices: medicineNotices,
  describers: [
    describeEntries(reminderLog, ({ id, drugName, dose }) => ({
      title: joinDetails(drugName, dose),
      editUrl: `/reminders/${id}/edit`,
    })),
    describeEntries(versionLog, ({ drugName }) => ({ title: words.version(drugName) })),
    describeEntries(markLog, ({ drugName, date, time }) => ({
      title: words.mark(drugName, formatDate(date, 'short'), formatClockTime(time)),
      editUrl: `/reminders/calendar?date=${date}`,
    })),
    describeEntries(stockLog, ({ reminderId }) => ({ title: words.stock, editUrl: `/reminders/${reminderId}/stock` })),
  ],
};
