import type { InboxNotice } from '@halewise/core/inbox/notice';
import { localDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactNode } from 'react';
import { useInboxInfiniteQuery, useMarkInboxReadMutation } from '@/src/api/inbox';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay, formatTime, joinDetails } from '@/src/i18n/format';
import { Badge } from '@/src/ui/Badge';
import { Empty } from '@/src/ui/Empty';
import { itemsOf, QueryListPage } from '@/src/ui/page/QueryListPage';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';

const words = copy.inbox;
const LOOKS = {
  record_published: { icon: FileText, tone: 'blue' },
  record_withdrawn: { icon: FileX, tone: 'rose' },
  appointment_confirmed: { icon: CalendarCheck, tone: 'accent' },
  appointment_declined: { icon: CalendarX, tone: 'rose' },
  appointment_cancelled: { icon: CalendarX, tone: 'rose' },
  appointment_lapsed: { icon: CalendarClock, tone: 'caution' },
} as const;

function NoticeRow({ kind, subjectId, about, facilityName, reason, at, isRead }: InboxNotice): ReactNode {
  return (
    <Row
      {...LOOKS[kind]}
      title={words.kinds[kind](about)}
      detail={joinDetails(facilityName, formatTime(at))}
      trailing={!isRead && <Badge label={words.new} />}
      onPress={() => router.push(kind.startsWith('record') ? `/records/${subjectId}` : `/appointments/${subjectId}`)}
    >
      {reason ? (
        <Text variant="caption" color="ink">
          {reason}
        </Text>
      ) : null}
    </Row>
  );
}

export function InboxScreen(): ReactNode {
  const query = useInboxInfiniteQuery();
  const [markRead] = useMarkInboxReadMutation();
  const today = useToday();
  const newestUnreadAt = itemsOf(query).find(({ isRead }) => !isRead)?.at;

  useEffect(() => {
    if (newestUnreadAt) void markRead({ upTo: newestUnreadAt });
  }, [newestUnreadAt, markRead]);

  return (
    <QueryListPage
      title={words.title}
      query={query}
      sectionOf={({ at }) => formatDay(localDate(new Date(at)), today)}
      renderItem={(notice) => <NoticeRow {...notice} />}
      empty={<Empty icon={Bell} {...words.empty} />}
    />
  );
}
