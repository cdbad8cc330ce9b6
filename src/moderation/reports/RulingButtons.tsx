import { rulingInput, rulingsFrom, type ReportedItem, type Ruling } from '@halewise/core/moderation/reported-item';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useRuleOnItemMutation } from '@/src/api/reports';
import { copy } from '@/src/i18n/copy';
import { Button, ButtonRow } from '@/src/ui/Button';
import { useToast } from '@/src/ui/overlay/toast';
import { useAskText } from '@/src/ui/overlay/use-ask-text';
import { useAction } from '@/src/ui/use-action';

const words = copy.moderation.queue;
const ICONS = { hide: EyeOff, dismiss: Check, restore: Eye };

function RulingButton({
  item: { id, kind, status, about },
  ruling,
}: {
  item: ReportedItem;
  ruling: Ruling;
}): ReactNode {
  const toast = useToast();
  const askText = useAskText();
  const [ruleOnItem] = useRuleOnItemMutation();

  async function rule(reason?: string): Promise<void> {
    await ruleOnItem({ id, ruling, reason }).unwrap();
    toast(words.done[ruling]);
  }

  const ruleAtOnce = useAction(rule);
  const askFirst = (): Promise<boolean> =>
    askText({ ...words.hideQuestion, contract: rulingInput.shape.reason.unwrap(), save: rule });

  return (
    <Button
      variant={ruling === 'hide' && status === 'waiting' ? 'primary' : 'secondary'}
      size="small"
      className="grow"
      icon={ICONS[ruling]}
      label={words.rulings[ruling]}
      spokenLabel={words.rulingOn(words.rulings[ruling], copy.moderation.kinds[kind], about)}
      isBusy={ruleAtOnce.isBusy}
      onPress={ruling === 'hide' ? askFirst : ruleAtOnce.run}
    />
  );
}

export function RulingButtons({ item }: { item: ReportedItem }): ReactNode {
  return (
    <ButtonRow>
      {rulingsFrom(item.status).map((ruling) => (
        <RulingButton key={ruling} item={item} ruling={ruling} />
      ))}
    </ButtonRow>
  );
}
