import { copy } from '@/src/i18n/copy';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';
import { usePickPlace } from './picker/use-pick-place';
import { place, type Place } from './place';
import { useMyPosition, type MyPosition } from './use-my-position';

const chosenPlace = defineLocalValue('chosenPlace', place.nullable(), null);

export interface MyPlace extends MyPosition {
  /** The phone's position or, when that cannot be had, the place that the person last chose. */
  place: Place | null;
  choose(): Promise<void>;
}

/** Where to search from. A remembered place may be days old, so an ambulance uses `useMyPosition`. */
export function useMyPlace(): MyPlace {
  const phone = useMyPosition();
  const pickPlace = usePickPlace();
  const [chosen, setChosen] = useLocalValue(chosenPlace);

  async function choose(): Promise<void> {
    const picked = await pickPlace(copy.map.where.title, chosen);
    if (picked) setChosen(picked);
  }

  return { ...phone, place: phone.status === 'finding' ? null : (phone.position ?? chosen), choose };
}
