import { babyLog } from '@halewise/core/baby/baby';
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
  },
};
