import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Badge } from '@/src/ui/Badge';
import { Row, type RowProps } from '@/src/ui/Row';
import type { Queue } from './use-waiting';

const words = copy.moderation.home;

interface QueueRowProps extends Pick<RowProps, 'icon' | 'tone' | 'title'> {
  queue: Queue;
  href: string;
}

export function QueueRow({ queue: { names, hasMore }, href, ...row }: QueueRowProps): ReactNode {
  const [first = words.nothingWaiting] = names;
  return (
    <Row
      {...row}
      detail={names.length > 1 ? words.andOthers(first) : first}
      trailing={names.length > 0 && <Badge tone={row.tone} label={`${names.length}${hasMore ? '+' : ''}`} />}
      onPress={() => router.push(href)}
    />
  );
}
