import type { CardDose } from '@halewise/core/baby/vaccine-card';
import { localDate, localMoment, type CalendarDate } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { useToast } from '@/src/ui/overlay/toast';
import { usePickDate } from '@/src/ui/overlay/use-pick-date';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useAction } from '@/src/ui/use-action';
import type { BabyProps } from '../for-baby';
import { useDoseWriter } from './dose-records';
import { DoseRow } from './DoseRow';

const words = copy.baby.vaccines;

interface DoseGroupProps extends BabyProps {
  title: string;
  doses: CardDose[];
  today: CalendarDate;
}

/** The doses of one age. They are usually given at one visit, so they can be ticked together. */
export function DoseGroup({ baby, title, doses, today }: DoseGroupProps): ReactNode {
  const writer = useDoseWriter(baby.id);
  const pickDate = usePickDate();
  const toast = useToast();
  const owed = doses.filter(({ scheduled, status }) => scheduled && (status === 'due' || status === 'overdue'));

  const tickAll = useAction(async () => {
    const picked = await pickDate({
      label: words.form.givenOn,
      mode: 'date',
      value: localMoment(owed.find(({ status }) => status === 'overdue')?.dueOn ?? today),
      min: localMoment(baby.birthDate, '00:00'),
      max: localMoment(today, '23:59'),
    });
    if (!picked) return;
    await Promise.all(owed.map((dose) => writer.note(dose, { vaccine: dose.key, givenOn: localDate(picked) })));
    toast(words.ticked(owed.length));
  });

  const action = { label: words.tickAll, spokenLabel: words.tickAllOf(title), onPress: tickAll.run };
  return (
    <>
      <SectionLabel title={title} action={owed.length > 1 ? action : undefined} />
      <Rows>
        {doses.map((dose) => (
          <DoseRow key={dose.key} baby={baby} dose={dose} today={today} />
        ))}
      </Rows>
    </>
  );
}
