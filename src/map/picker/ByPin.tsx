import { areaAround, type Area } from '@halewise/core/geo/area';
import type { Point } from '@halewise/core/geo/point';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMapRegionQuery } from '@/src/api/places';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Hint } from '@/src/ui/Hint';
import { QueryView } from '@/src/ui/QueryView';
import { MapView } from '../MapView';

const SHARE_OF_SCREEN = 0.38;

/** Its foot stands on the middle of the map. */
function StandingPin(): ReactNode {
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0 h-1/2 items-center justify-end">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-action">
        <View className="h-2.5 w-2.5 rounded-full bg-on-action" />
      </View>
      <View className="h-4 w-[3px] rounded-b-full bg-action" />
    </View>
  );
}

function PinMap({ opensOn, onPick }: { opensOn: Area; onPick(point: Point): void }): ReactNode {
  const { height } = useWindowDimensions();
  const [{ lat, lng }, setSeen] = useState(opensOn);
  return (
    <>
      <View style={{ height: height * SHARE_OF_SCREEN }}>
        <MapView focus={opensOn} onSettle={setSeen} className="flex-1 rounded-card border border-line" />
        <StandingPin />
      </View>
      <Hint>{copy.map.picker.pinHint}</Hint>
      <Button label={copy.map.picker.confirm} onPress={() => onPick({ lat, lng })} />
    </>
  );
}

export function ByPin({ start, onPick }: { start: Point | null; onPick(point: Point): void }): ReactNode {
  const region = useMapRegionQuery(undefined, { skip: start !== null });
  if (start) return <PinMap opensOn={areaAround(start)} onPick={onPick} />;
  return <QueryView query={region}>{(area) => <PinMap opensOn={area} onPick={onPick} />}</QueryView>;
}
