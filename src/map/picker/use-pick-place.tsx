import type { Point } from '@halewise/core/geo/point';
import { useState, type ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { optionsOf } from '@/src/ui/option';
import { useSheet } from '@/src/ui/overlay/sheets';
import { useHasMap } from '../MapView';
import type { Place } from '../place';
import { ByCoordinates } from './ByCoordinates';
import { ByFacility } from './ByFacility';
import { ByPin } from './ByPin';

type Way = keyof typeof copy.map.picker.ways;

const WITHOUT_A_MAP: Way[] = ['facility', 'coordinates'];

function PlacePicker({ start, onPick }: { start: Point | null; onPick(place: Place): void }): ReactNode {
  const ways: Way[] = useHasMap() ? ['pin', ...WITHOUT_A_MAP] : WITHOUT_A_MAP;
  const [way, setWay] = useState(ways[0]);
  return (
    <>
      <ChipStrip>
        <ChoiceChips options={optionsOf(ways, copy.map.picker.ways)} value={way} onChange={setWay} />
      </ChipStrip>
      {way === 'pin' && <ByPin start={start} onPick={onPick} />}
      {way === 'facility' && <ByFacility onPick={onPick} />}
      {way === 'coordinates' && <ByCoordinates start={start} onPick={onPick} />}
    </>
  );
}

/** Asks for a place in a sheet: by a pin, a facility's name or coordinates. Null when it is dismissed. */
export function usePickPlace(): (title: string, start: Point | null) => Promise<Place | null> {
  const openSheet = useSheet();
  return (title, start) => openSheet<Place>(title, (close) => <PlacePicker start={start} onPick={close} />);
}
