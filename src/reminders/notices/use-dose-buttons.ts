import { latestSlotAt, slotKey, slotOfKey, type Slot } from '@halewise/core/reminders/slots';
import { isOnTodaysList, SNOOZE_MINUTES } from '@halewise/core/reminders/timing';
import { MINUTE_MS } from '@halewise/core/time/durations';
import { router } from 'expo-router';
import type { ButtonPress } from '@/src/device/notifications';
import { copy } from '@/src/i18n/copy';
import { formatTime } from '@/src/i18n/format';
import { useButtonPress } from '@/src/notifications/button-press';
import { useLocalValue, useServices } from '@/src/store/hooks';
import { useToast } from '@/src/ui/overlay/toast';
import { useAction } from '@/src/ui/use-action';
import { selectUnmarkedAt } from '../dose-logs';
import { useMarks } from '../doses/use-marks';
import { snoozes } from './snoozes';

const words = copy.reminders.dose;

/** A single notice's subject is its slot. A repeating one knows only its time, so its day is the one it appeared on. */
function slotOf({ subject, shownAt }: ButtonPress): Slot {
  return subject.includes('T') ? slotOfKey(subject) : latestSlotAt(subject, new Date(shownAt));
}

/** Carries out Taken and Snooze from a notification. */
export function useDoseButtons(): void {
  const { store, device } = useServices();
  const { mark } = useMarks();
  const toast = useToast();
  const [snoozed, setSnoozed] = useLocalValue(snoozes);

  function snooze(slot: Slot, now: Date): void {
    const until = new Date(now.getTime() + SNOOZE_MINUTES * MINUTE_MS).toISOString();
    const others = snoozed.filter((other) => new Date(other.until) > now && slotKey(other) !== slotKey(slot));
    setSnoozed([...others, { ...slot, until }]);
    toast(words.snoozed(formatTime(until)));
  }

  // Marking an earlier day's dose for a tablet taken now would leave today's looking untaken.
  function pointTo({ date }: Slot): void {
    toast(words.earlierDay, {
      label: words.openThatDay,
      onPress: () => router.push(`/reminders/calendar?date=${date}`),
    });
  }

  const answer = useAction(async (press: ButtonPress) => {
    const now = device.now();
    const slot = slotOf(press);
    const doses = selectUnmarkedAt(store.getState(), slot, now);
    if (!isOnTodaysList(slot, now)) pointTo(slot);
    else if (doses.length === 0) toast(words.alreadyMarked);
    else if (press.button === 'snooze') snooze(slot, now);
    else await mark(doses, 'taken', now);
  });
  useButtonPress(answer.run);
}
