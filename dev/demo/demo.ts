import type { CalendarDate } from '@halewise/core/time/calendar';
import type { User } from '@halewise/core/users/user';
import type { ServerParts } from '@halewise/server/parts';
import { NIL, v5 as nameBasedUuid } from 'uuid';
import type { LoginName } from '../logins';

/** What each feature's seed is given. A seed that runs twice must change nothing. */
export interface Demo {
  parts: ServerParts;
  people: Record<LoginName, User>;
  today: CalendarDate;
}

/** The same id for the same name on every run. */
export function demoId(name: string): string {
  return nameBasedUuid(name, NIL);
}

/** A number from -1 to 1 that looks random and is the same for the same name. */
export function wobble(name: string): number {
  return parseInt(demoId(name).slice(0, 4), 16) / 0x8000 - 1;
}
