import type { Log } from '../logs/log';
import { feedingLog, postnatalLog } from './postnatal-check';
import { pregnancyLog } from './pregnancy';
import { questionLog, visitLog } from './visit';

export const pregnancyLogs: Log[] = [pregnancyLog, visitLog, questionLog, postnatalLog, feedingLog];
