import type { Appointment } from '@halewise/core/care/appointment';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { itemsOf, type ListQuery } from '@/src/ui/page/QueryListPage';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { RequestCard } from './RequestCard';

const words = copy.staff.today;
const SHOWN_ON_TODAY = 2;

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
