import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapFrame, type MapTop } from './MapFrame';
import { useHasMap } from './MapView';

interface MapScreenProps extends MapTop {
  children: ReactNode;
  /** Buttons that stay in view while the sheet scrolls. */
  footer?: ReactNode;
}

/** A map above a sheet that is as tall as its content. The sheet must say all that the map does. */
export function MapScreen({ map, children, footer, ...top }: MapScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const hasMap = useHasMap();
  return (
    <MapFrame {...top} map={hasMap ? map : null} sheetClassName="max-h-[72%]">
      <ScrollView keyboardShouldPersistTaps="handled" className="mt-5">
        <View className="gap-3 px-5 pb-1">{children}</View>
      </ScrollView>
      <View className="gap-2 px-5 pt-2" style={{ paddingBottom: bottom + 12 }}>
        {footer}
      </View>
    </MapFrame>
  );
}
