import type { ReactNode } from 'react';
import { RetryBanner } from './RetryBanner';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query result that the kit needs. */
export interface QueryState<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): PromiseLike<unknown>;
}

/** The last answer stays in view while the next one loads, but never in place of a different one that failed. */
export function shownData<Data>({ data, currentData, error }: QueryState<Data>): Data | undefined {
  return error ? currentData : data;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** A skeleton while loading, a retry banner on failure, and the children once there is data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const data = shownData(query);
  const hasFailed = Boolean(query.error) && !query.isFetching;
  return (
    <>
      {hasFailed && <RetryBanner error={query.error} onRetry={query.refetch} />}
      {data === undefined ? !hasFailed && <Skeleton /> : children(data)}
    </>
  );
}
