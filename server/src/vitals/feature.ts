import { vitalLog } from '@halewise/core/vitals/reading';
import { thresholdLog } from '@halewise/core/vitals/threshold';
import type { Feature } from '../feature';
import { serveLog } from '../logs/serve-log';
import { withLevels } from './levels';

export const vitalsFeature: Feature = {
  routes(app, parts) {
    serveLog(app, parts, vitalLog, {
      fills: { fields: ['alertLevel'], fill: (owner, readings) => withLevels(parts.db, owner, readings) },
    });
    serveLog(app, parts, thresholdLog);
  },
};
