import type { JobOutcome, PastJob } from '@halewise/core/ambulance/dispatch';
import { localDate } from '@halewise/core/time/calendar';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactNode } from 'react';
import { usePastJobsInfiniteQuery } from '@/src/api/dispatch';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay, formatTime } from '@/src/i18n/format';
import { Badge, type BadgeTone } from '@/src/ui/Badge';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { Row } from '@/src/ui/Row';

const words = copy.crew.past;

const TONES: Record<JobOutcome, BadgeTone> = {
  done: 'accent',
  handed_back: 'caution',
  cancelled: 'neutral',
  closed: 'neutral',
};

function PastJobRow({ job: { outcome, acceptedAt, arrivedAt, endedAt } }: { job: PastJob }): ReactNode {
  const detail = arrivedAt
    ? words.arrivedIn(differenceInMinutes(arrivedAt, acceptedAt, { roundingMethod: 'ceil' }))
    : words.didNotArrive;
  return (
    <Row
      icon={Ambulance}
      tone="danger"
      title={words.span(formatTime(acceptedAt), formatTime(endedAt))}
      detail={detail}
      trailing={<Badge tone={TONES[outcome]} label={words.outcomes[outcome]} />}
    />
  );
}

export function PastJobsScreen(): ReactNode {
  const jobs = usePastJobsInfiniteQuery();
  const today = useToday();
  return (
    <QueryListPage
      title={words.title}
      query={jobs}
      sectionOf={({ endedAt }) => formatDay(localDate(new Date(endedAt)), today)}
      empty={<Empty icon={Ambulance} {...words.empty} />}
      renderItem={(job) => <PastJobRow job={job} />}
    />
  );
}
