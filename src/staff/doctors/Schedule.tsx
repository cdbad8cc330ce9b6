import type { Slot } from '@halewise/core/care/slot';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useEditSlotMutation, useRemoveUnusedSlotsMutation } from '@/src/api/workplace';
import { SlotCalendar } from '@/src/care/booking/SlotCalendar';
import { TimeButton } from '@/src/care/booking/TimeButton';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { itemsOf, type ListQuery } from '@/src/ui/page/QueryListPage';
import { useAction } from '@/src/ui/use-action';

const words = copy.staff.slots;

function SlotButton({ slot: { id, time, status, appointmentId } }: { slot: Slot }): ReactNode {
  const [editSlot] = useEditSlotMutation();
  const toggle = useAction(() => editSlot({ id, status: status === 'blocked' ? 'open' : 'blocked' }).unwrap());
  const onPress = appointmentId ? () => router.push(`/staff/visits/${appointmentId}`) : toggle.run;
  return <TimeButton role="button" time={time} look={status} note={words.statuses[status]} onPress={onPress} />;
}

export function Schedule({ doctorId, query }: { doctorId: string; query: ListQuery<Slot> }): ReactNode {
  const confirm = useConfirm();
  const [removeUnusedSlots] = useRemoveUnusedSlotsMutation();
  const remove = useAction(async () => {
    if (await confirm(words.removeQuestion)) await removeUnusedSlots(doctorId).unwrap();
  });

  return (
    <>
      <SlotCalendar
        query={query}
        timesTitle={words.title}
        renderSlot={(slot) => <SlotButton slot={slot} />}
        empty={<Empty icon={CalendarPlus} {...words.empty} />}
      />
      {itemsOf(query).length > 0 && (
        <>
          <Hint>{words.hint}</Hint>
          <Button variant="secondary" label={words.remove} className="mt-2" onPress={remove.run} />
        </>
      )}
    </>
  );
}
