import { missedAt, type DoseEvent } from '@halewise/core/reminders/doses';
import { doseInstant } from '@halewise/core/reminders/slots';
import { isWellAhead, momentTaken, msSinceDue } from '@halewise/core/reminders/timing';
import { localDate, localTime } from '@halewise/core/time/calendar';
import { DAY_MS } from '@halewise/core/time/durations';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Pill from 'lucide-react-native/icons/pill';
import Undo from 'lucide-react-native/icons/undo-2';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { formatClockTime, formatTime, joinDetails } from '@/src/i18n/format';
import { usePickTime } from '@/src/ui/form/TimeField';
import type { Option } from '@/src/ui/option';
import { useChoose } from '@/src/ui/overlay/use-choose';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useAction } from '@/src/ui/use-action';
import { useMarks } from './use-marks';

const words = copy.reminders.dose;

export interface DoseActions {
  /** Marks doses that are due together as taken. For missed ones it asks when, and well ahead of time it asks whether. */
  take(doses: DoseEvent[]): void;
  skip(dose: DoseEvent): void;
  openMenu(dose: DoseEvent): void;
}

type Choice = Option<() => Promise<void> | void>;

export function useDoseActions(): DoseActions {
  const device = useDevice();
  const { mark, unmark } = useMarks();
  const choose = useChoose();
  const confirm = useConfirm();
  const pickTime = usePickTime();

  async function offer(title: string, choices: (Choice | false)[]): Promise<void> {
    const offered = choices.filter((choice) => choice !== false);
    const chosen = await choose(title, offered);
    await chosen?.();
  }

  async function takeAtPickedTime(doses: DoseEvent[], like: DoseEvent): Promise<void> {
    const time = await pickTime(words.timeTaken, like.actedAt ? localTime(new Date(like.actedAt)) : like.time);
    if (time) await mark(doses, 'taken', momentTaken(like, time, device.now()));
  }

  function takeLate(doses: DoseEvent[], like: DoseEvent, now: Date): Promise<void> {
    const { title, onTime, now: justNow, other } = words.when;
    return offer(title, [
      { label: onTime, detail: formatClockTime(like.time), value: () => mark(doses, 'taken', doseInstant(like)) },
      msSinceDue(like, now) < DAY_MS && {
        label: justNow,
        detail: formatTime(now),
        value: () => mark(doses, 'taken', now),
      },
      { label: other, value: () => takeAtPickedTime(doses, like) },
    ]);
  }

  async function take(doses: DoseEvent[]): Promise<void> {
    const [first] = doses;
    const now = device.now();
    if (!first) return;
    if (now >= missedAt(first)) return takeLate(doses, first, now);
    if (isWellAhead(first, now) && !(await confirm(words.early(formatClockTime(first.time))))) return;
    await mark(doses, 'taken', now);
  }

  const skip = (dose: DoseEvent): Promise<void> => mark([dose], 'skipped', device.now());

  function openMenu(dose: DoseEvent): Promise<void> {
    const { status, markId, isAsNeeded, reminderId } = dose;
    const mayMark = !isAsNeeded && dose.date <= localDate(device.now());
    return offer(joinDetails(dose.drugName, formatClockTime(dose.time)), [
      mayMark && status !== 'taken' && { icon: Check, label: words.markTaken, value: () => take([dose]) },
      status === 'taken' && { icon: Clock, label: words.changeTime, value: () => takeAtPickedTime([dose], dose) },
      mayMark && status !== 'skipped' && { icon: Minus, label: words.markSkipped, value: () => skip(dose) },
      markId !== null && { icon: Undo, label: words.unmark, value: () => unmark(dose) },
      { icon: Pill, label: words.about, value: () => router.push(`/reminders/${reminderId}`) },
    ]);
  }

  return { take: useAction(take).run, skip: useAction(skip).run, openMenu: useAction(openMenu).run };
}
