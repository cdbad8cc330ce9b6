import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { ConnectionNotice } from '@/src/offline/SyncNotice';
import { phoneFeatures } from '@/src/phone-features';
import { useAppSelector, useServices } from '@/src/store/hooks';
import type { OutboxItem } from '@/src/store/sync/outbox-slice';
import { Badge } from '@/src/ui/Badge';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { useChoose } from '@/src/ui/overlay/use-choose';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { ListPage } from '@/src/ui/page/ListPage';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';

const describers = phoneFeatures.flatMap((feature) => feature.describers ?? []);
const words = copy.offline;

function UnsentRow({ item }: { item: OutboxItem }): ReactNode {
  const { logs } = useServices();
  const choose = useChoose();
  const confirm = useConfirm();
  const summary = describers.find(({ kind }) => kind === item.kind)?.describe(item.entry);
  const title = summary?.title ?? words.anEntry;
  const editUrl = item.action === 'save' ? summary?.editUrl : undefined;

  const openMenu = useAction(async () => {
    const choice = await choose(title, [
      ...(editUrl ? [{ value: 'mend', label: words.mend, icon: Pencil }] : []),
      { value: 'retry', label: words.retry, icon: RefreshCw },
      { value: 'discard', label: words.discard, icon: Trash },
    ]);
    if (choice === 'mend' && editUrl) router.push(editUrl);
    if (choice === 'retry') await logs.retry(item);
    if (choice === 'discard' && (await confirm(words.discardQuestion))) await logs.discard(item);
  });

  return (
    <Row
      title={title}
      detail={item.refusal ?? (item.action === 'delete' ? words.toDelete : words.toSave)}
      trailing={
        item.refusal ? (
          <Badge tone="danger" label={words.badges.refused} />
        ) : (
          <Badge tone="caution" label={words.badges.waiting} />
        )
      }
      onPress={openMenu.run}
    />
  );
}

export function UnsentScreen(): ReactNode {
  const { sync } = useServices();
  const items = useAppSelector((state) => state.outbox.items);
  const refusedFirst = [...items.filter(({ refusal }) => refusal), ...items.filter(({ refusal }) => !refusal)];
  const send = useAction(sync.run);

  return (
    <ListPage
      title={words.title}
      items={refusedFirst.map((item) => ({ id: item.ticket, item }))}
      sectionOf={({ item }) => (item.refusal ? words.sections.refused : words.sections.waiting)}
      renderItem={({ item }) => <UnsentRow item={item} />}
      empty={<Empty icon={CloudCheck} title={words.summary(0)} message={words.allSent} />}
      footer={items.length > 0 && <Button label={words.sendNow} isBusy={send.isBusy} onPress={send.run} />}
      onRefresh={sync.run}
    >
      <ConnectionNotice />
    </ListPage>
  );
}
