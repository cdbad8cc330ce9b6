import { isElsewhere, type Area } from '@halewise/core/geo/area';
import type { Covered } from '@halewise/core/geo/camera';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { Chip } from '@/src/ui/Chip';
import { RoundButton } from '@/src/ui/RoundButton';
import { Text } from '@/src/ui/Text';
import { useScheme } from '@/src/ui/theme';
import { MOTION_MS } from '@/src/ui/tokens';
import { usePins, type MapContents } from './use-pins';

export interface MapProps extends MapContents {
  /** The map moves here whenever the values change. See `areaAround`. */
  focus: Area;
  /** Offers "Search this area" once the map has been moved away from its focus. */
  onSearchArea?(area: Area): void;
  /** Keeps the button that moves the map back in view, and hears when it is pressed. */
  onRecentre?(): void;
  /** Reports what is in view each time that the map comes to rest. */
  onSettle?(area: Area): void;
}

interface MapViewProps extends MapProps {
  /** Its size and corners. */
  className: string;
  /** A picture in a card or a scrolling page: it cannot be dragged. */
  isStill?: boolean;
  /** For a map behind a screen's controls. Its focus is kept clear of them, and of the credit. */
  covered?: Covered;
}

const UNCOVERED: Covered = { top: 0, bottom: 0 };
// The credit's height, and room for a marker that stands at the edge of the focus.
const CREDIT_CLEARANCE = 38;

export function useHasMap(): boolean {
  return useDevice().maps.Surface !== null;
}

/** Our tiles with markers on them. On a phone that cannot show a map it takes no room. */
export function MapView(props: MapViewProps): ReactNode {
  const { focus, onSearchArea, onRecentre, onSettle, className, isStill = false, covered } = props;
  const { Surface } = useDevice().maps;
  const { http } = useServices();
  const scheme = useScheme();
  const isMotionReduced = useReducedMotion();
  const pins = usePins(props);

  const focusKey = [focus.lat, focus.lng, focus.radius].join();
  const [view, setView] = useState({ focusKey, area: focus });
  if (view.focusKey !== focusKey) setView({ focusKey, area: focus });
  const isAdrift = !isStill && isElsewhere(view.area, focus);

  function settle(area: Area): void {
    setView({ focusKey, area });
    onSettle?.(area);
  }

  function recentre(): void {
    settle(focus);
    onRecentre?.();
  }

  if (!Surface) return null;
  return (
    <View className={`overflow-hidden bg-line ${className}`}>
      <Surface
        tileUrl={`${http.baseUrl}/tiles/${scheme}/{z}/{x}/{y}.png`}
        area={view.area}
        covered={covered ? { ...covered, bottom: covered.bottom + CREDIT_CLEARANCE } : UNCOVERED}
        pins={pins}
        isInteractive={!isStill}
        moveMs={isMotionReduced ? 0 : MOTION_MS}
        onSettle={settle}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 items-end gap-1.5"
        style={{ bottom: (covered?.bottom ?? 0) + 6 }}
      >
        <View pointerEvents="box-none" className="flex-row items-center gap-2">
          {isAdrift && onSearchArea && (
            <Chip isSelected icon={Search} label={copy.map.searchThisArea} onPress={() => onSearchArea(view.area)} />
          )}
          {(isAdrift || onRecentre) && <RoundButton icon={LocateFixed} label={copy.map.recentre} onPress={recentre} />}
        </View>
        <View pointerEvents="none" className="rounded-full bg-card px-2">
          <Text variant="caption" allowFontScaling={false} style={{ fontSize: 10 }}>
            {copy.map.credit}
          </Text>
        </View>
      </View>
    </View>
  );
}
