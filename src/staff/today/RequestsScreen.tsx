import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useAppointmentRequestsInfiniteQuery } from '@/src/api/appointments';
import { KEPT_FRESH } from '@/src/care/appointments/polling';
import { copy } from '@/src/i18n/copy';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { RequestCard } from './RequestCard';

const { waiting, noneWaiting } = copy.staff.today;

export function RequestsScreen(): ReactNode {
  const requests = useAppointmentRequestsInfiniteQuery(undefined, KEPT_FRESH);
  return (
    <QueryListPage
      title={waiting}
      look="cards"
      query={requests}
      renderItem={(request) => <RequestCard request={request} />}
      empty={<Empty icon={Check} title={noneWaiting.title} message={noneWaiting.detail} />}
    />
  );
}
