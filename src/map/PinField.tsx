import { areaAround } from '@halewise/core/geo/area';
import { formatCoordinates } from '@halewise/core/geo/coordinates';
import type { Point } from '@halewise/core/geo/point';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { PickerBox } from '@/src/ui/form/PickerBox';
import type { Glyph } from '@/src/ui/Icon';
import { MapView } from './MapView';
import { usePickPlace } from './picker/use-pick-place';
import { useMyPosition } from './use-my-position';

/** A still map of one place, for a form or a detail page. */
export function PlacePicture({ point, label, icon }: { point: Point; label: string; icon: Glyph }): ReactNode {
  return (
    <MapView
      isStill
      focus={areaAround(point)}
      markers={[{ id: 'place', point, label, face: icon }]}
      selectedId="place"
      className="h-40 rounded-card border border-line"
    />
  );
}

interface PinFieldProps {
  label: string;
  icon: Glyph;
  value: Point | null;
  onChange(point: Point): void;
  error?: string;
}

/** A form's field for a place on the map. The picker opens on the value, or else where the phone is. */
export function PinField({ label, icon, value, onChange, error }: PinFieldProps): ReactNode {
  const { position } = useMyPosition();
  const pickPlace = usePickPlace();

  async function pick(): Promise<void> {
    const picked = await pickPlace(label, value ?? position);
    if (picked) onChange({ lat: picked.lat, lng: picked.lng });
  }

  return (
    <>
      <PickerBox label={label} icon={MapPin} shown={value && formatCoordinates(value)} error={error} onPress={pick} />
      {value && <PlacePicture point={value} label={label} icon={icon} />}
    </>
  );
}
