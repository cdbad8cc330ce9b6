import { dueDateOf } from '@halewise/core/pregnancy/gestation';
import { moodLog } from '@halewise/core/pregnancy/mood';
import { movementLog } from '@halewise/core/pregnancy/movements';
import { feedingLog, postnatalLog, type PostnatalCheck } from '@halewise/core/pregnancy/postnatal-check';
import { pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import { questionLog, visitLog, type AntenatalVisit } from '@halewise/core/pregnancy/visit';
import { weighInLog } from '@halewise/core/pregnancy/weight-gain';
import type { Feature } from '../feature';
import { serveLog } from '../logs/serve-log';
import { ONE_ACTIVE_PREGNANCY } from '../logs/tables';
import { checkUpHooks, followReadings } from './check-up-vitals';

export const pregnancyFeature: Feature = {
  routes(app, parts) {
    serveLog(app, parts, pregnancyLog, {
      fills: {
        fields: ['dueDate', 'status'],
        fill: (_owner, sent) =>
          sent.map((one) => ({ ...one, dueDate: dueDateOf(one), status: one.status ?? 'active' })),
      },
      conflicts: { [ONE_ACTIVE_PREGNANCY]: 'Another pregnancy is already being followed. Close that one first.' },
    });
    serveLog<AntenatalVisit>(app, parts, visitLog, { ...checkUpHooks(visitLog), afterRead: followReadings });
    serveLog<PostnatalCheck>(app, parts, postnatalLog, { ...checkUpHooks(postnatalLog), afterRead: followReadings });
    serveLog(app, parts, questionLog);
    serveLog(app, parts, weighInLog);
    serveLog(app, parts, movementLog);
    serveLog(app, parts, feedingLog);
    serveLog(app, parts, moodLog);
  },
};
