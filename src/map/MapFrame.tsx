import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/src/ui/BackButton';
import { ChipStrip } from '@/src/ui/Chip';
import { useColors } from '@/src/ui/theme';
import { useSize } from '@/src/ui/use-size';
import { MapView, type MapProps } from './MapView';

// The map runs on under the sheet's rounded corners.
const UNDER_SHEET = 28;

export interface MapTop {
  /** Null while there is nothing to show, such as before the person's place is known. */
  map: MapProps | null;
  /** Beside the back button: a search box or a status. */
  header?: ReactNode;
  /** Chips, in a strip under the header. */
  filters?: ReactNode;
}

interface MapFrameProps extends MapTop {
  /** The sheet's height beside a map. Without a map, it fills the screen. */
  sheetClassName: string;
  children: ReactNode;
}

export function MapFrame({ map, header, filters, sheetClassName, children }: MapFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { shadow } = useColors();
  const [controls, onControlsLayout] = useSize();

  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={map ? 'grow' : 'grow-0'} style={{ paddingBottom: UNDER_SHEET }}>
          {map && (
            <MapView {...map} className="absolute inset-0" covered={{ top: controls.height, bottom: UNDER_SHEET }} />
          )}
          <View
            pointerEvents="box-none"
            onLayout={onControlsLayout}
            className="gap-3 px-5 pb-3"
            style={{ paddingTop: top + 16 }}
          >
            <View pointerEvents="box-none" className="flex-row items-center justify-between gap-2">
              <BackButton />
              {header}
            </View>
            {filters ? <ChipStrip>{filters}</ChipStrip> : null}
          </View>
        </View>
        <View
          className={`shrink rounded-t-sheet bg-card ${map ? sheetClassName : 'grow basis-0'}`}
          style={{ marginTop: -UNDER_SHEET, boxShadow: `0 -4px 16px ${shadow}` }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
