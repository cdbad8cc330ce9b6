import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useAction } from '@/src/ui/use-action';
import { TroublePage } from './TroublePage';

export function UnreadableDataScreen(): ReactNode {
  const services = useServices();
  const confirm = useConfirm();
  const { unreadable } = copy.common;
  const retry = useAction(services.open);
  const startAfresh = useAction(async () => {
    if (await confirm(unreadable.question)) await services.discardUnreadableData();
  });
  const tryAgain = { label: copy.common.tryAgain, isBusy: retry.isBusy, onPress: retry.run };

  return (
    <TroublePage icon={FolderLock} title={unreadable.title} message={unreadable.message} action={tryAgain}>
      <Button variant="destructive" label={unreadable.startAfresh} onPress={startAfresh.run} />
    </TroublePage>
  );
}
