import { DEFAULT_RADIUS_M, MAX_RADIUS_M } from '@halewise/core/care/search';
import { specialty } from '@halewise/core/care/specialty';
import type { Facility } from '@halewise/core/facilities/facility';
import { metresBetween, type Point } from '@halewise/core/geo/point';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useNearbyCareInfiniteQuery, type CareMatch, type CareQuery } from '@/src/api/care';
import { itemsOf, type ListQuery } from '@/src/ui/page/QueryListPage';
import { useDebounced } from '@/src/ui/use-debounced';
import type { Filters } from './CareFilters';

interface Choices extends Filters {
  typed: string;
}

interface CareSearchState {
  choices: Choices;
  change(change: Partial<Choices>): void;
  query: ListQuery<CareMatch>;
  matches: CareMatch[];
  /** Where the matches are, each facility once and the nearest first. */
  facilities: Facility[];
}

export const facilityOf = (match: CareMatch): Facility => ('facility' in match ? match.facility : match);

function queryFor(filters: Filters, q: string, place: Point): CareQuery {
  const { lat, lng, radius } = filters.area ?? { ...place, radius: filters.radius };
  const wanted = filters.specialty === 'any' ? undefined : filters.specialty;
  return { kind: filters.kind, q, specialty: wanted, lat, lng, radius: Math.min(radius, MAX_RADIUS_M) };
}

export function useCareSearch(place: Point | null): CareSearchState {
  const linked = specialty.safeParse(useLocalSearchParams().specialty).data ?? 'any';
  const [choices, setChoices] = useState<Choices>({
    kind: 'doctors',
    specialty: linked,
    radius: DEFAULT_RADIUS_M,
    area: null,
    typed: '',
  });
  const q = useDebounced(choices.typed.trim());
  const query = useNearbyCareInfiniteQuery(place ? queryFor(choices, q, place) : skipToken);

  // In another part of the map, a distance is still from the person.
  const matches = place
    ? itemsOf(query).map((match) => ({ ...match, metres: metresBetween(place, facilityOf(match)) }))
    : [];
  const facilities = new Map(matches.map(facilityOf).map((facility) => [facility.id, facility]));
  return {
    choices,
    change: (change) => setChoices((before) => ({ ...before, ...change })),
    query,
    matches,
    facilities: [...facilities.values()],
  };
}
