import type { ReactNode } from 'react';
import { problemOf } from '../problem';
import type { QueryState } from '../QueryView';
import { PendingPage } from './PendingPage';

interface WhenLoadedProps<Data> {
  /** The page's title until its data has come. */
  title: string;
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** For a page that cannot be drawn at all without its data. */
export function WhenLoaded<Data>({ title, query, children }: WhenLoadedProps<Data>): ReactNode {
  const isGone = problemOf(query.error).code === 'not_found';
  if (isGone || query.currentData === undefined) return <PendingPage title={title} query={query} />;
  return children(query.currentData);
}
