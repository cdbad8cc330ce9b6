import type { Appointment } from '@halewise/core/care/appointment';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { itemsOf, type ListQuery } from '@/src/ui/page/QueryListPage';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { RequestCard } from './RequestCard';

const words = copy.staff.today;
const seeAll = (): void => router.push('/staff/requests');

function NoneWaiting(): ReactNode {
  return (
    <Rows>
      <Row icon={Check} {...words.noneWaiting} />
    </Rows>
  );
}

/** Only the most pressing request, so that the day's visits stay in view beneath it. The next takes its place. */
export function SoonestRequest({ query }: { query: ListQuery<Appointment> }): ReactNode {
  const requests = itemsOf(query);
  const [soonest] = requests;
  const label = words.allRequests(`${requests.length}${query.hasNextPage ? '+' : ''}`);
  return (
    <>
      <SectionLabel title={words.waiting} action={requests.length > 1 ? { label, onPress: seeAll } : undefined} />
      <QueryView query={query}>
        {() => (soonest ? <RequestCard key={soonest.id} request={soonest} /> : <NoneWaiting />)}
      </QueryView>
    </>
  );
}
