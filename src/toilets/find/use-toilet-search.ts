import type { Area } from '@halewise/core/geo/area';
import type { Point } from '@halewise/core/geo/point';
import type { ToiletFilter } from '@halewise/core/toilets/search';
import type { Toilet } from '@halewise/core/toilets/toilet';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useNearestToiletsQuery } from '@/src/api/toilets';
import { itemsOf, type ListQuery } from '@/src/ui/page/QueryListPage';

export const MOST_LISTED = 100;

// An area is the circle that fits inside the map. This much further reaches the map's corners.
const TO_THE_CORNERS = 1.6;

type Filters = Partial<Record<ToiletFilter, boolean>>;

export interface ToiletSearchState {
  filters: Filters;
  setFilters(filters: Filters): void;
  /** The part of the map that is searched, or null for around the person. */
  area: Area | null;
  setArea(area: Area | null): void;
  query: ListQuery<Toilet>;
  toilets: Toilet[];
}

export function useToiletSearch(place: Point | null): ToiletSearchState {
  const [filters, setFilters] = useState<Filters>({});
  const [area, setArea] = useState<Area | null>(null);
  const centre = area ?? place;
  const radius = area ? area.radius * TO_THE_CORNERS : undefined;
  const query = useNearestToiletsQuery(
    centre ? { ...filters, lat: centre.lat, lng: centre.lng, radius, limit: MOST_LISTED } : skipToken,
  );
  return { filters, setFilters, area, setArea, query, toilets: place ? itemsOf(query) : [] };
}
