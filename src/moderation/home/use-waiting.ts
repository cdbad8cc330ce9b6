import type { Page } from '@halewise/core/contracts/page';
import type { ReportedItem } from '@halewise/core/moderation/reported-item';
import { MINUTE_MS } from '@halewise/core/time/durations';
import { useApplicationsInfiniteQuery } from '@/src/api/applications';
import { useReportedItemsInfiniteQuery } from '@/src/api/reports';
import { useStuckJobsInfiniteQuery } from '@/src/api/stuck-jobs';
import { copy } from '@/src/i18n/copy';
import type { QueryState } from '@/src/ui/QueryView';

const KEPT_FRESH = { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true };

export interface Queue {
  names: string[];
  hasMore: boolean;
}

interface Waiting {
  applications: Queue;
  reports: Queue;
  jobs: Queue;
  latestReport?: ReportedItem;
}

function queueOf<Item>({ items, nextCursor }: Page<Item>, nameOf: (item: Item) => string): Queue {
  return { names: items.map(nameOf), hasMore: nextCursor !== null };
}

/** The first page of each of a moderator's three queues, as one query. */
export function useWaiting(): QueryState<Waiting> {
  const applications = useApplicationsInfiniteQuery({ status: 'pending' }, KEPT_FRESH);
  const reports = useReportedItemsInfiniteQuery('waiting', KEPT_FRESH);
  const jobs = useStuckJobsInfiniteQuery(undefined, KEPT_FRESH);
  const all = [applications, reports, jobs];

  const [applicationPage, reportPage, jobPage] = [
    applications.data?.pages[0],
    reports.data?.pages[0],
    jobs.data?.pages[0],
  ];
  const status = {
    error: all.find(({ error }) => error)?.error,
    isFetching: all.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(all.map(({ refetch }) => refetch())),
  };
  if (!applicationPage || !reportPage || !jobPage) return status;

  const data = {
    applications: queueOf(applicationPage, ({ name }) => name),
    reports: queueOf(reportPage, ({ about }) => about),
    jobs: queueOf(jobPage, ({ unitName }) => unitName ?? copy.crew.stuck.formerCrew),
    latestReport: reportPage.items[0],
  };
  return { ...status, data, currentData: data };
}
