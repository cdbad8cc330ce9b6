import { ambulanceLogs } from '../ambulance/logs';
import { babyLogs } from '../baby/logs';
import { documentLogs } from '../documents/logs';
import { pregnancyLogs } from '../pregnancy/logs';
import { reminderLogs } from '../reminders/logs';
import { healthProfileLog } from '../users/health-profile';
import { vitalLogs } from '../vitals/logs';
import type { Log } from './log';

export const allLogs: Log[] = [
  healthProfileLog,
  ...vitalLogs,
  ...pregnancyLogs,
  ...babyLogs,
  ...reminderLogs,
  ...documentLogs,
  ...ambulanceLogs,
];

export const logsByKind: ReadonlyMap<string, Log> = new Map(allLogs.map((log) => [log.kind, log]));
