import { staffReason, type Appointment } from '@halewise/core/care/appointment';
import { mayMove, type Move } from '@halewise/core/care/appointment-rules';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useMoveAppointmentMutation } from '@/src/api/appointments';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { Button, ButtonRow, type ButtonProps } from '@/src/ui/Button';
import { useToast } from '@/src/ui/overlay/toast';
import { useAskText } from '@/src/ui/overlay/use-ask-text';
import { useAction } from '@/src/ui/use-action';

const words = copy.staff.visit;

type StaffMove = Exclude<Move, 'cancel'>;

const BUTTONS: ({ move: StaffMove } & Pick<ButtonProps, 'variant' | 'icon'>)[] = [
  { move: 'confirm', icon: Check },
  { move: 'decline', variant: 'secondary' },
  { move: 'complete', icon: Check },
  { move: 'miss', variant: 'secondary' },
  { move: 'call-off', variant: 'destructive' },
];

/** A button for each thing that staff can do with an appointment now. */
export function VisitMoves({ visit, size }: { visit: Appointment; size?: ButtonProps['size'] }): ReactNode {
  const now = useNow();
  const toast = useToast();
  const askText = useAskText();
  const [moveAppointment, { isLoading, originalArgs: sent }] = useMoveAppointmentMutation();

  async function send(move: StaffMove, reason?: string): Promise<void> {
    await moveAppointment({ id: visit.id, move, reason }).unwrap();
    toast(words.done[move]);
  }

  const make = useAction((move: StaffMove) => {
    if (move !== 'decline' && move !== 'call-off') return send(move);
    const question = { ...words.questions[move], label: words.reason, contract: staffReason.shape.reason };
    return askText({ ...question, save: (reason) => send(move, reason) });
  });

  return (
    <ButtonRow>
      {BUTTONS.filter(({ move }) => mayMove(move, visit, now)).map(({ move, ...look }) => (
        <Button
          key={move}
          {...look}
          size={size}
          label={words.moves[move]}
          spokenLabel={`${words.moves[move]}: ${visit.patientName}`}
          isBusy={isLoading && sent?.move === move}
          className="min-w-[45%] grow"
          onPress={() => make.run(move)}
        />
      ))}
    </ButtonRow>
  );
}
