import type { Log } from '../logs/log';
import { moodLog } from './mood';
import { movementLog } from './movements';
import { feedingLog, postnatalLog } from './postnatal-check';
import { pregnancyLog } from './pregnancy';
import { questionLog, visitLog } from './visit';
import { weighInLog } from './weight-gain';

export const pregnancyLogs: Log[] = [
  pregnancyLog,
  visitLog,
  questionLog,
  weighInLog,
  movementLog,
  postnatalLog,
  feedingLog,
  moodLog,
];
