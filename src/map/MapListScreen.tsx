import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, PanResponder, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { copy } from '@/src/i18n/copy';
import { Divider } from '@/src/ui/Card';
import { SheetHandle } from '@/src/ui/overlay/SheetPanel';
import { EndOfPage } from '@/src/ui/page/PageFrame';
import { usePullToRefresh } from '@/src/ui/page/use-pull-to-refresh';
import { Text } from '@/src/ui/Text';
import { TextButton } from '@/src/ui/TextButton';
import { MapFrame, type MapTop } from './MapFrame';
import { useHasMap } from './MapView';

const SWIPE_POINTS = 12;

interface MapListScreenProps<Item> extends MapTop {
  title: string;
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
  /** Above the rows: the loading, failed and empty states. */
  children?: ReactNode;
  below?: ReactNode;
  onRefresh?(): PromiseLike<unknown>;
  onEndReached?(): void;
}

/** A map above a list of what is on it. The list can take the whole screen, and does where there is no map. */
export function MapListScreen<Item extends { id: string }>(props: MapListScreenProps<Item>): ReactNode {
  const { map, header, filters, title, items, renderItem, children, below, onRefresh, onEndReached } = props;
  const list = useRef<FlatList<Item>>(null);
  const [isRaised, setIsRaised] = useState(false);
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const canShowMap = useHasMap() && map !== null && !isTyping;
  const [swipe] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dy }) => Math.abs(dy) > SWIPE_POINTS,
      onPanResponderRelease: (_, { dy }) => setIsRaised(dy < 0),
    }),
  );

  const selectedId = map?.selectedId;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [selectedId]);

  return (
    <MapFrame map={canShowMap && !isRaised ? map : null} header={header} filters={filters} sheetClassName="h-[44%]">
      <View {...swipe.panHandlers} className="px-5 pb-1">
        {canShowMap ? <SheetHandle /> : <View className="h-5" />}
        <View className="flex-row items-center justify-between gap-3">
          <Text role="heading" variant="heading" className="shrink" numberOfLines={2}>
            {title}
          </Text>
          {canShowMap && (
            <TextButton
              label={isRaised ? copy.map.showMap : copy.map.showList}
              onPress={() => setIsRaised(!isRaised)}
            />
          )}
        </View>
      </View>
      <FlatList
        ref={list}
        data={items}
        renderItem={({ item, index }) => (
          <View className="px-5">
            {index > 0 && <Divider />}
            {renderItem(item)}
          </View>
        )}
        onEndReached={onEndReached}
        refreshControl={usePullToRefresh(onRefresh)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View className="gap-3 px-5 pt-1.5">{children}</View>}
        ListFooterComponent={
          <View className="gap-3 px-5">
            {below}
            <EndOfPage hasFooter={false} />
          </View>
        }
      />
    </MapFrame>
  );
}
