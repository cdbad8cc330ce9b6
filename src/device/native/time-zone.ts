import { reloadAppAsync } from 'expo';
import type { TimeZone } from '../time-zone';

// Unlike `Date`, a new formatter asks the system.
const systemZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;
const zoneAtStart = systemZone();

export const timeZone: TimeZone = {
  hasChanged: () => systemZone() !== zoneAtStart,
  restartInIt: () => reloadAppAsync(),
};
