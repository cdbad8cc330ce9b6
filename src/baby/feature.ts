import { babyLog } from '@halewise/core/baby/baby';
import { growthLog } from '@halewise/core/baby/growth-entry';
import { temperatureLog } from '@halewise/core/baby/temperature';
import { vaccinationLog } from '@halewise/core/baby/vaccination';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { describeEntries, type PhoneFeature } from '@/src/notifications/phone-feature';
import { doseUrl } from './vaccines/dose-records';
import { vaccineNotices } from './vaccines/notices';
import { doseName } from './vaccines/wording';
import { formatTemperature } from './wording';

const words = copy.baby;

export const babyFeature: PhoneFeature = {
  notices: vaccineNotices,
  describers: [
    describeEntries(babyLog, ({ id, name }) => ({ title: name || words.unnamed, editUrl: `/babies/${id}/edit` })),
    describeEntries(growthLog, ({ id, babyId, date }) => ({
      title: words.growth.described(formatDate(date)),
      editUrl: `/babies/${babyId}/measurement?entryId=${id}`,
    })),
    describeEntries(vaccinationLog, ({ babyId, vaccine }) => ({
      title: doseName(vaccine),
      editUrl: doseUrl(babyId, vaccine),
    })),
    describeEntries(temperatureLog, (reading) => ({
      title: words.temperature.described(formatTemperature(reading)),
      editUrl: `/babies/${reading.babyId}/temperature?entryId=${reading.id}`,
    })),
  ],
};
