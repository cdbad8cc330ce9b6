import type { ReactNode } from 'react';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { Page } from '@/src/ui/page/Page';
import { useAction } from '@/src/ui/use-action';

export function UnreadableDataScreen(): ReactNode {
  const services = useServices();
  const confirm = useConfirm();
  const { unreadable } = copy.common;
  const retry = useAction(services.open);
  const startAfresh = useAction(async () => {
    if (await confirm(unreadable.question)) await services.discardUnreadableData();
  });

  return (
    <Page
      isRoot
      title={unreadable.title}
      subtitle={unreadable.message}
      footer={<PhoneEmergencyButton variant="secondary" />}
    >
      <Button label={copy.common.tryAgain} isBusy={retry.isBusy} onPress={retry.run} />
      <Button variant="destructive" label={unreadable.startAfresh} onPress={startAfresh.run} />
    </Page>
  );
}
