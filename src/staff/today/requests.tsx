import type { Appointment } from '@halewise/core/care/appointment';
import { SECOND_MS } from '@halewise/core/time/durations';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useAppointmentRequestsInfiniteQuery } from '@/src/api/appointments';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { itemsOf, QueryListPage, type ListQuery } from '@/src/ui/page/QueryListPage';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { RequestCard } from './RequestCard';

const words = copy.staff.today;
const SHOWN_ON_TODAY = 2;

/** Nothing is pushed to the phone, so an open screen asks again. */
export const KEPT_FRESH = { pollingInterval: 30 * SECOND_MS, skipPollingIfUnfocused: true };

function NoneWaiting(): ReactNode {
  return (
    <Rows>
      <Row icon={Check} {...words.noneWaiting} />
    </Rows>
  );
}

/** The most pressing requests, leaving room for the day's visits beneath them. */
export function SoonestRequests({ query }: { query: ListQuery<Appointment> }): ReactNode {
  const requests = itemsOf(query);
  const count = `${requests.length}${query.hasNextPage ? '+' : ''}`;
  return (
    <>
      <SectionLabel title={words.waiting} note={requests.length > 0 ? count : undefined} />
      <QueryView query={query}>{() => requests.length === 0 && <NoneWaiting />}</QueryView>
      {requests.slice(0, SHOWN_ON_TODAY).map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {requests.length > SHOWN_ON_TODAY && (
        <Button
          variant="secondary"
          size="small"
          label={words.allRequests}
          onPress={() => router.push('/staff/requests')}
        />
      )}
    </>
  );
}

export function RequestsScreen(): ReactNode {
  return (
    <QueryListPage
      title={words.waiting}
      look="cards"
      query={useAppointmentRequestsInfiniteQuery(undefined, KEPT_FRESH)}
      renderItem={(request) => <RequestCard request={request} />}
      empty={<NoneWaiting />}
    />
  );
}
