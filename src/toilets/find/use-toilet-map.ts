import { areaAround, type Area } from '@halewise/core/geo/area';
import type { Point } from '@halewise/core/geo/point';
import { clustersOf, type Cluster } from '@halewise/core/toilets/clusters';
import type { Toilet } from '@halewise/core/toilets/toilet';
import ToiletIcon from 'lucide-react-native/icons/toilet';
import { useState } from 'react';
import { copy } from '@/src/i18n/copy';
import type { MapProps } from '@/src/map/MapView';
import type { MapMarker } from '@/src/map/markers';
import type { ToiletSearchState } from './use-toilet-search';

const TOILETS_IN_VIEW = 8;
const ZOOM_STEP = 2.5;
const CLOSEST_RADIUS_M = 50;

// On a phone, a marker is about this share of the way from the map's middle to its edge.
const MARKER_SHARE = 0.35;

interface Picked {
  ids: string[];
  /** Where the map closed in on a cluster. */
  closeUp?: Area;
}

interface ToiletMap {
  map: MapProps | null;
  /** The toilets under the marker that was last tapped. */
  picked: Toilet[];
  showAll(): void;
}

export function useToiletMap(place: Point | null, { toilets, area, setArea }: ToiletSearchState): ToiletMap {
  const [{ ids, closeUp }, setPicked] = useState<Picked>({ ids: [] });
  const [zoom, setZoom] = useState<{ from: number; to: number } | null>(null);
  const picked = toilets.filter(({ id }) => ids.includes(id));
  const showAll = (): void => setPicked({ ids: [] });
  if (!place) return { map: null, picked, showAll };

  const focus = closeUp ?? area ?? areaAround(place, ...toilets.slice(0, TOILETS_IN_VIEW));
  const radiusInView = zoom?.from === focus.radius ? zoom.to : focus.radius;
  const closerRadius = Math.max(CLOSEST_RADIUS_M, radiusInView / ZOOM_STEP);

  function markerOf(cluster: Cluster<Toilet>): MapMarker {
    const [{ id, name, lat, lng }] = cluster;
    const marker = { id, point: { lat, lng } };
    if (cluster.length === 1) {
      return { ...marker, label: name, face: ToiletIcon, onPress: () => setPicked({ ids: [id], closeUp }) };
    }
    return {
      ...marker,
      label: copy.toilets.here(cluster.length),
      face: cluster.length,
      onPress: () =>
        setPicked({ ids: cluster.map((toilet) => toilet.id), closeUp: { lat, lng, radius: closerRadius } }),
    };
  }

  function searchIn(next: Area | null): void {
    setArea(next);
    showAll();
  }

  const map: MapProps = {
    focus,
    me: place,
    markers: clustersOf(toilets, radiusInView * MARKER_SHARE).map(markerOf),
    selectedId: ids.length === 1 ? ids[0] : null,
    onSettle: ({ radius }) => setZoom({ from: focus.radius, to: radius }),
    onSearchArea: searchIn,
    onRecentre: area || closeUp ? () => searchIn(null) : undefined,
  };
  return { map, picked, showAll };
}
