import { babyLog } from '@halewise/core/baby/baby';
import { growthLog } from '@halewise/core/baby/growth-entry';
import { temperatureLog } from '@halewise/core/baby/temperature';
import { vaccinationLog } from '@halewise/core/baby/vaccination';
import type { Feature } from '../feature';
import { serveLog } from '../logs/serve-log';

export const babyFeature: Feature = {
  routes(app, parts) {
    serveLog(app, parts, babyLog, {
      fills: {
        fields: ['ownerGaveBirth'],
        fill: (owner, sent) =>
          sent.map((baby) => ({
            ...baby,
            ownerGaveBirth: baby.ownerGaveBirth ?? (Boolean(baby.pregnancyId) || owner.sex !== 'male'),
          })),
      },
    });
    serveLog(app, parts, growthLog);
    serveLog(app, parts, vaccinationLog);
    serveLog(app, parts, temperatureLog);
  },
};
