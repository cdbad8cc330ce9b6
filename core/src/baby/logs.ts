import type { Log } from '../logs/log';
import { babyLog } from './baby';
import { growthLog } from './growth-entry';
import { temperatureLog } from './temperature';
import { vaccinationLog } from './vaccination';

export const babyLogs: Log[] = [babyLog, growthLog, vaccinationLog, temperatureLog];
