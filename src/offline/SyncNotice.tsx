import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useAppSelector, useServices } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import type { TextButtonProps } from '@/src/ui/TextButton';

const words = copy.offline;

/** Why nothing is syncing just now, if that is so. */
export function ConnectionNotice({ actions = [] }: { actions?: TextButtonProps[] }): ReactNode {
  const { sync } = useServices();
  const { isOnline, hasSyncFailed } = useAppSelector((state) => state.status);
  const isExpired = useAppSelector((state) => state.session.isExpired);

  if (isExpired) {
    const signIn = { label: words.expired.action, onPress: () => router.push('/sign-in') };
    return <Banner tone="caution" icon={KeyRound} {...words.expired} actions={[signIn]} />;
  }
  if (!isOnline) return <Banner tone="blue" icon={CloudOff} {...words.offline} actions={actions} />;
  if (!hasSyncFailed) return null;
  const retry = { label: copy.common.tryAgain, onPress: sync.run };
  return <Banner tone="caution" icon={CloudOff} {...words.failed} actions={[retry, ...actions]} />;
}

/** For the top of a screen that shows the person's own logs: a refusal, or else the state of the connection. */
export function SyncNotice(): ReactNode {
  const items = useAppSelector((state) => state.outbox.items);
  const refused = items.filter(({ refusal }) => refusal);
  const onPress = (): void => router.push('/unsent');

  if (refused.length > 0) {
    const title = words.refused(refused.length);
    return (
      <Banner tone="danger" title={title} message={refused[0]?.refusal} actions={[{ label: words.review, onPress }]} />
    );
  }
  return <ConnectionNotice actions={items.length > 0 ? [{ label: words.seeWaiting(items.length), onPress }] : []} />;
}
