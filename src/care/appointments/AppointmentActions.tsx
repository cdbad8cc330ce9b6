import type { Appointment } from '@halewise/core/care/appointment';
import { CANCEL_NOTICE_HOURS, isUpcoming, mayMove } from '@halewise/core/care/appointment-rules';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useMoveAppointmentMutation } from '@/src/api/appointments';
import { useNow } from '@/src/device/use-now';
import { useDial } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Hint } from '@/src/ui/Hint';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useAction } from '@/src/ui/use-action';

const words = copy.care.appointments;

/** Cancel while there is time, phone when there is not, and book again once it is over. */
export function AppointmentActions({ visit }: { visit: Appointment }): ReactNode {
  const now = useNow();
  const dial = useDial();
  const confirm = useConfirm();
  const [moveAppointment] = useMoveAppointmentMutation();
  const cancel = useAction(async () => {
    if (await confirm(words.cancelQuestion)) await moveAppointment({ id: visit.id, move: 'cancel' }).unwrap();
  });

  if (mayMove('cancel', visit, now)) {
    return <Button variant="destructive" label={words.cancel} isBusy={cancel.isBusy} onPress={cancel.run} />;
  }
  if (isUpcoming(visit, now)) {
    const { phone } = visit.facility;
    return (
      <>
        <Hint>{words.tooLate(CANCEL_NOTICE_HOURS)}</Hint>
        <Button icon={Phone} label={copy.common.phone(phone)} onPress={() => dial(phone)} />
      </>
    );
  }
  return <Button label={words.bookAgain} onPress={() => router.push(`/care/doctors/${visit.doctorId}/book`)} />;
}
