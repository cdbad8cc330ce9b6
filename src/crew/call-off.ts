import type { PastJob } from '@halewise/core/ambulance/dispatch';
import { copy } from '@/src/i18n/copy';
import { formatTime } from '@/src/i18n/format';

const { titles, message } = copy.crew.calledOff;

export function describeCallOff({ outcome, endedAt }: PastJob): { title: string; message: string } {
  return { title: outcome === 'closed' ? titles.closed : titles.cancelled, message: message(formatTime(endedAt)) };
}
