import type { Point } from '@halewise/core/geo/point';
import { SAME_PLACE_M } from '@halewise/core/toilets/search';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useLazyNearestToiletsQuery, useNearestToiletsQuery } from '@/src/api/toilets';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { useConfirm } from '@/src/ui/overlay/use-confirm';

const words = copy.toilets.neighbour;
const CLOSEST = { radius: SAME_PLACE_M, limit: 1 };

/** Points out a toilet that is already listed by the pin, before the rest of the form is filled in. */
export function NeighbourBanner({ pin }: { pin: Point }): ReactNode {
  const neighbour = useNearestToiletsQuery({ ...pin, ...CLOSEST }).currentData?.items[0];
  if (!neighbour) return null;
  return (
    <Banner
      tone="caution"
      icon={MapPin}
      title={words.title}
      message={words.message(neighbour.name)}
      actions={[{ label: words.open, onPress: () => router.push(`/toilets/${neighbour.id}`) }]}
    />
  );
}

/** Answers true when no toilet is listed by a point, or the person says that theirs is another. */
export function useConfirmIsNew(): (point: Point) => Promise<boolean> {
  const confirm = useConfirm();
  const [findNearest] = useLazyNearestToiletsQuery();
  return async ({ lat, lng }) => {
    const [neighbour] = (await findNearest({ lat, lng, ...CLOSEST }).unwrap()).items;
    return !neighbour || confirm({ ...words, message: words.message(neighbour.name), isHarmless: true });
  };
}
