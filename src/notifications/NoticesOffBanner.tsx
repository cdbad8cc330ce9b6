import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useLocalValue } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { useAction } from '@/src/ui/use-action';
import { schedulingFailed } from './scheduling-failed';
import { useAskForNotices, useNoticePermission } from './use-notice-permission';

const words = copy.notifications;

/** Warns while notifications cannot arrive, with the way to mend that. `message` says what the person will miss. */
export function NoticesOffBanner({ message = words.off.message }: { message?: string }): ReactNode {
  const permission = useNoticePermission();
  const [hasFailed, setHasFailed] = useLocalValue(schedulingFailed);
  const ask = useAction(useAskForNotices());
  const openSettings = useAction(useDevice().openSystemSettings);

  if (permission === null) return null;
  if (permission === 'granted') {
    const retry = { label: copy.common.tryAgain, onPress: () => setHasFailed(false) };
    return hasFailed && <Banner tone="caution" icon={BellOff} {...words.failed} actions={[retry]} />;
  }
  const action =
    permission === 'denied'
      ? { label: copy.common.openSettings, onPress: openSettings.run }
      : { label: words.off.allow, onPress: ask.run };
  return <Banner tone="caution" icon={BellOff} title={words.off.title} message={message} actions={[action]} />;
}
