import { doseKey, type Dose, type DoseEvent } from '@halewise/core/reminders/doses';
import { markLog, type DoseMark } from '@halewise/core/reminders/mark';
import { slotAt } from '@halewise/core/reminders/slots';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import type { Draft } from '@/src/store/logs/log-writer';
import { useToast } from '@/src/ui/overlay/toast';
import { useAction } from '@/src/ui/use-action';
import { namesOf } from '../wording';

/** A dose of the list, or a new one that is taken as needed. */
type Markable = Dose & Pick<DoseEvent, 'markId' | 'isAsNeeded'> & Partial<DoseEvent>;

export interface Marks {
  /** Marks doses, and offers for a moment to put them back as they were. */
  mark(doses: Markable[], status: 'taken' | 'skipped', at: Date): Promise<void>;
  unmark(dose: DoseEvent): Promise<void>;
}

export function useMarks(): Marks {
  const { logs, device } = useServices();
  const toast = useToast();

  function draftOf(dose: Markable, status: DoseMark['status'], at: Date): Draft<DoseMark> {
    const id = dose.markId ?? logs.idFor(markLog, doseKey(dose));
    return { ...dose, ...(dose.isAsNeeded && slotAt(at)), id, status, actedAt: at.toISOString() };
  }

  function asItWas(dose: Markable): Draft<DoseMark> {
    const { status, actedAt } = dose;
    const wasMarked = (status === 'taken' || status === 'skipped') && actedAt;
    return wasMarked ? draftOf(dose, status, new Date(actedAt)) : draftOf(dose, null, device.now());
  }

  const putBack = useAction((doses: Markable[]) => logs.saveMany(markLog, doses.map(asItWas)));

  return {
    async mark(doses, status, at) {
      const drafts = doses.map((dose) => draftOf(dose, status, at));
      await logs.saveMany(markLog, drafts);
      device.vibrate('success');
      toast(copy.reminders.dose.marked[status](namesOf(doses)), {
        label: copy.common.undo,
        onPress: () => putBack.run(doses),
      });
    },
    unmark: (dose) => logs.save(markLog, draftOf(dose, null, device.now())),
  };
}
