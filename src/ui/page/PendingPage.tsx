import type { ReactNode } from 'react';
import { problemOf } from '../problem';
import type { QueryState } from '../QueryView';
import { RetryBanner } from '../RetryBanner';
import { Skeleton } from '../Skeleton';
import { GonePage } from './GonePage';
import { Page } from './Page';

/** Stands in for a screen that cannot be drawn until its query has answered. */
export function PendingPage({ title, query }: { title: string; query: QueryState<unknown> }): ReactNode {
  const { error, isFetching, refetch } = query;
  if (problemOf(error).code === 'not_found') return <GonePage />;
  return (
    <Page title={title}>{error && !isFetching ? <RetryBanner error={error} onRetry={refetch} /> : <Skeleton />}</Page>
  );
}
