import type { Log } from '../logs/log';
import { emergencyContactLog } from './emergency-card';

export const ambulanceLogs: Log[] = [emergencyContactLog];
