import { moodLog } from '@halewise/core/pregnancy/mood';
import { movementLog } from '@halewise/core/pregnancy/movements';
import { feedingLog, postnatalLog } from '@halewise/core/pregnancy/postnatal-check';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { questionLog, visitLog } from '@halewise/core/pregnancy/visit';
import { weighInLog } from '@halewise/core/pregnancy/weight-gain';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { describeEntries, type PhoneFeature } from '@/src/notifications/phone-feature';
import { describeSpan } from './details/pregnancy-facts';
import { pregnancyNotices } from './notices';

const words = copy.pregnancy;

export const pregnancyFeature: PhoneFeature = {
  notices: pregnancyNotices,
  describers: [
    describeEntries(pregnancyLog, (pregnancy) => ({
      title: joinDetails(words.title, describeSpan(pregnancy)),
      editUrl: '/pregnancy',
    })),
    describeEntries(visitLog, ({ id, date }) => ({
      title: words.visits.described(formatDate(date)),
      editUrl: `/pregnancy/visit?entryId=${id}`,
    })),
    describeEntries(questionLog, ({ id, text }) => ({ title: text, editUrl: `/pregnancy/question?entryId=${id}` })),
    describeEntries(weighInLog, ({ id, date }) => ({
      title: words.weight.described(formatDate(date)),
      editUrl: `/pregnancy/weigh-in?entryId=${id}`,
    })),
    describeEntries(postnatalLog, ({ id, date }) => ({
      title: words.postnatal.described(formatDate(date)),
      editUrl: `/pregnancy/check?entryId=${id}`,
    })),
    describeEntries(movementLog, () => ({ title: words.movements.described })),
    describeEntries(feedingLog, () => ({ title: words.postnatal.feeding })),
    describeEntries(moodLog, () => ({ title: words.mood.described })),
  ],
};
