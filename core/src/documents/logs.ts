import type { Log } from '../logs/log';
import { documentLog } from './document';

export const documentLogs: Log[] = [documentLog];
