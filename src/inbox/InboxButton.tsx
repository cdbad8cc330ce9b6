import { MINUTE_MS } from '@halewise/core/time/durations';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useUnreadCountQuery } from '@/src/api/inbox';
import { copy } from '@/src/i18n/copy';
import { RoundButton } from '@/src/ui/RoundButton';
import { useRefetchOnReturn } from '@/src/ui/use-refetch-on-return';

export function InboxButton(): ReactNode {
  const query = useUnreadCountQuery(undefined, { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true });
  useRefetchOnReturn(query);
  const unread = query.data?.unread ?? 0;
  const label = unread > 0 ? copy.inbox.withUnread(unread) : copy.inbox.title;
  return <RoundButton icon={Bell} label={label} hasDot={unread > 0} onPress={() => router.push('/inbox')} />;
}
