import type { Application } from '@halewise/core/accounts/application';
import { decisionReason, DECISIONS, decisionsOpenTo, type Decision } from '@halewise/core/accounts/decision';
import type { ReactNode } from 'react';
import { useDecideApplicationMutation } from '@/src/api/applications';
import { copy } from '@/src/i18n/copy';
import { Button, ButtonRow } from '@/src/ui/Button';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { useAskText } from '@/src/ui/overlay/use-ask-text';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useAction } from '@/src/ui/use-action';

const words = copy.accounts.verification;

export function DecisionButtons({ application: { id, status } }: { application: Application }): ReactNode {
  const [send] = useDecideApplicationMutation();
  const askText = useAskText();
  const confirm = useConfirm();
  const toast = useToast();

  async function askAndSend(decision: Decision): Promise<boolean> {
    const question = words.decisions[decision];
    const save = (reason?: string): Promise<unknown> => send({ id, decision, reason }).unwrap();
    if (DECISIONS[decision].needsReason) {
      return askText({ ...question, label: words.reason, contract: decisionReason, input: { multiline: true }, save });
    }
    const isSure = await confirm({ ...question, isHarmless: true });
    if (isSure) await save();
    return isSure;
  }

  const decide = useAction(async (decision: Decision) => {
    if (!(await askAndSend(decision))) return;
    toast(words.decisions[decision].done);
    goBack();
  });

  return (
    <ButtonRow>
      {decisionsOpenTo(status).map((decision) => (
        <Button
          key={decision}
          variant={DECISIONS[decision].needsReason ? 'secondary' : 'primary'}
          className="grow"
          label={words.decisions[decision].label}
          onPress={() => decide.run(decision)}
        />
      ))}
    </ButtonRow>
  );
}
