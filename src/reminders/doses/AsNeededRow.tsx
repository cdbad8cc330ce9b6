import { markLog } from '@halewise/core/reminders/mark';
import type { Reminder } from '@halewise/core/reminders/reminder';
import { doseInstant, slotAt } from '@halewise/core/reminders/slots';
import { allowanceOf } from '@halewise/core/reminders/timing';
import { addDays, localDate, localTime, type CalendarDate } from '@halewise/core/time/calendar';
import Tablets from 'lucide-react-native/icons/tablets';
import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay, formatTime, joinDetails } from '@/src/i18n/format';
import { useEntriesBetween } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { usePickTime } from '@/src/ui/form/TimeField';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useAction } from '@/src/ui/use-action';
import { ofReminder } from '../dose-logs';
import { PillRow } from '../PillRow';
import { useMarks } from './use-marks';

const words = copy.reminders.asNeeded;
// Travel and clock changes can put a dose of the last 24 hours this many dates away.
const NEARBY_DAYS = 2;

interface AsNeededRowProps {
  reminder: Reminder;
  dailyLimit: number;
  date: CalendarDate;
}

/** Logs a dose: today at the present time, and on an earlier day at a time that is asked for. */
export function AsNeededRow({ reminder: { id, drugName, dose }, dailyLimit, date }: AsNeededRowProps): ReactNode {
  const device = useDevice();
  const now = useNow();
  const confirm = useConfirm();
  const pickTime = usePickTime();
  const { mark } = useMarks();
  const isToday = date === localDate(now);
  const marks = useEntriesBetween(markLog, addDays(date, -NEARBY_DAYS), addDays(date, NEARBY_DAYS));
  const { takenIn24Hours, nextAllowedAt } = allowanceOf(dailyLimit, ofReminder(marks, id), now);

  function logAt(at: Date): Promise<void> {
    return mark(
      [{ reminderId: id, drugName, dose, ...slotAt(at), markId: device.randomId(), isAsNeeded: true }],
      'taken',
      at,
    );
  }

  function mayExceedLimit(next: Date): Promise<boolean> {
    return confirm(words.overLimit(dailyLimit, formatDay(localDate(next), date), formatTime(next)));
  }

  async function logNow(): Promise<void> {
    if (nextAllowedAt && !(await mayExceedLimit(nextAllowedAt))) return;
    await logAt(device.now());
  }

  async function logEarlier(): Promise<void> {
    const time = await pickTime(copy.reminders.dose.timeTaken, localTime(now));
    if (time) await logAt(doseInstant({ date, time }));
  }

  const log = useAction(isToday ? logNow : logEarlier);
  return (
    <PillRow
      icon={Tablets}
      tone={isToday && nextAllowedAt ? 'caution' : 'violet'}
      title={drugName}
      detail={joinDetails(dose, isToday && words.used(takenIn24Hours, dailyLimit))}
      control={
        <Button
          size="small"
          variant="secondary"
          label={words.log}
          spokenLabel={words.logNamed(drugName)}
          onPress={log.run}
        />
      }
    />
  );
}
