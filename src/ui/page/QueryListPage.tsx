import type { ReactNode } from 'react';
import { QueryView, shownData, type QueryState } from '../QueryView';
import { Skeleton } from '../Skeleton';
import { ListPage, type ListPageProps } from './ListPage';

type Listed<Item> = { items: Item[] } | { pages: readonly { items: Item[] }[] };

/** A plain query of a list, or an infinite query of its pages. */
export interface ListQuery<Item> extends QueryState<Listed<Item>> {
  hasNextPage?: boolean;
  fetchNextPage?(): unknown;
}

export function itemsOf<Item>(query: ListQuery<Item>): Item[] {
  const data = shownData(query) ?? { items: [] };
  return 'pages' in data ? data.pages.flatMap(({ items }) => items) : data.items;
}

interface QueryListPageProps<Item extends { id: string }> extends Omit<ListPageProps<Item>, 'items'> {
  query: ListQuery<Item>;
}

/** A list from the server, with its loading, failed and empty states. It loads more as the end comes near. */
export function QueryListPage<Item extends { id: string }>(props: QueryListPageProps<Item>): ReactNode {
  const { query, children, empty, below, ...page } = props;
  const items = itemsOf(query);
  return (
    <ListPage
      items={items}
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
      below={query.hasNextPage && !query.error ? <Skeleton rows={1} /> : below}
      {...page}
    >
      {children}
      <QueryView query={query}>{() => items.length === 0 && empty}</QueryView>
    </ListPage>
  );
}
