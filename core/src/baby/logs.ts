import type { Log } from '../logs/log';
import { babyLog } from './baby';

export const babyLogs: Log[] = [babyLog];
