import type { ReactNode } from 'react';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { problemOf } from '@/src/ui/problem';
import { QueryView, type QueryState } from '@/src/ui/QueryView';

interface WhenLoadedProps<Data> {
  /** The page's title until its data has come. */
  title: string;
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** For a page that cannot be drawn at all without its data. */
export function WhenLoaded<Data>({ title, query, children }: WhenLoadedProps<Data>): ReactNode {
  if (query.error && problemOf(query.error).code === 'not_found') return <GonePage />;
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Page title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
