import type { ReactNode } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { Divider } from '../Card';
import { SectionLabel } from '../SectionLabel';
import type { PageProps } from './Page';
import { EndOfPage, PageFrame } from './PageFrame';
import { PageHeader } from './PageHeader';
import { usePullToRefresh } from './use-pull-to-refresh';

export interface ListPageProps<Item extends { id: string }> extends PageProps {
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
  /** Neighbours with the same answer are grouped under it. */
  sectionOf?(item: Item): string;
  /** Rows share a card for each section. With `cards`, each item draws its own. */
  look?: 'rows' | 'cards';
  empty?: ReactNode;
  /** Shown after the items, as `children` are before them. */
  below?: ReactNode;
  onEndReached?(): void;
}

/** One slice of a card of rows, so that a long card can still be virtualised. */
function RowSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const top = isFirst ? 'rounded-t-card border-t pt-1' : '';
  const bottom = isLast ? 'mb-3 rounded-b-card border-b pb-1' : '';
  return (
    <View className={`border-x border-line bg-card px-4 ${top} ${bottom}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** A screen whose main content is a list of any length. */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>): ReactNode {
  const { items, renderItem, sectionOf, look, empty, below, onEndReached, children, footer, onRefresh, ...header } =
    props;

  function sectionAt(index: number): string | undefined {
    const item = items[index];
    return item && (sectionOf?.(item) ?? '');
  }

  function renderLine({ item, index }: ListRenderItemInfo<Item>): React.JSX.Element {
    const section = sectionAt(index);
    const isFirst = section !== sectionAt(index - 1);
    return (
      <View className="gap-3 px-5">
        {isFirst && section ? <SectionLabel title={section} /> : null}
        {look === 'cards' ? (
          <View className="pb-3">{renderItem(item)}</View>
        ) : (
          <RowSlice isFirst={isFirst} isLast={section !== sectionAt(index + 1)}>
            {renderItem(item)}
          </RowSlice>
        )}
      </View>
    );
  }

  return (
    <PageFrame footer={footer}>
      <FlatList
        data={items}
        renderItem={renderLine}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-3 pt-4">
            <PageHeader {...header} />
            {children}
            {items.length === 0 && empty}
          </View>
        }
        ListFooterComponent={
          <View className="gap-3 px-5">
            {below}
            <EndOfPage hasFooter={Boolean(footer)} />
          </View>
        }
      />
    </PageFrame>
  );
}
