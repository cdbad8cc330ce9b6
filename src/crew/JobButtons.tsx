import { NEXT_STEP, type CrewAction, type CrewJob } from '@halewise/core/ambulance/dispatch';
import { isAllowed } from '@halewise/core/ambulance/status';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useCrewActionMutation } from '@/src/api/dispatch';
import { useDial } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { Button, ButtonRow } from '@/src/ui/Button';
import { useConfirm, type Question } from '@/src/ui/overlay/use-confirm';
import { useAction } from '@/src/ui/use-action';

const words = copy.crew.job;

const AT_THE_SCENE_M = 300;

/** A jolt in a moving vehicle must not end the job, or tell the patient that the crew is there. */
function questionBefore(action: CrewAction, metresAway: number | null): Question | null {
  if (action === 'finish') return words.finishQuestion;
  if (action === 'hand-back') return words.handBackQuestion;
  const isFarOff = metresAway !== null && metresAway > AT_THE_SCENE_M;
  return action === 'arrive' && isFarOff ? words.arriveQuestion : null;
}

const MINOR = { variant: 'secondary', size: 'small', className: 'grow' } as const;

export function JobButtons({ job, metresAway }: { job: CrewJob; metresAway: number | null }): ReactNode {
  const { id, status, callBackNumber } = job;
  const dial = useDial();
  const confirm = useConfirm();
  const [act] = useCrewActionMutation();
  const { run, isBusy } = useAction(async (action: CrewAction) => {
    const question = questionBefore(action, metresAway);
    if (!question || (await confirm(question))) await act({ id, action }).unwrap();
  });

  return (
    <>
      <Button size="large" label={words.next[status]} isBusy={isBusy} onPress={() => run(NEXT_STEP[status])} />
      <ButtonRow>
        {callBackNumber ? (
          <Button {...MINOR} icon={Phone} label={words.call} onPress={() => dial(callBackNumber)} />
        ) : null}
        {isAllowed('hand-back', status) && (
          <Button {...MINOR} label={words.handBack} onPress={() => run('hand-back')} />
        )}
      </ButtonRow>
    </>
  );
}
