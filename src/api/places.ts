import { pageOf, type Page } from '@halewise/core/contracts/page';
import { facility, type Facility } from '@halewise/core/facilities/facility';
import { area, type Area } from '@halewise/core/geo/area';
import { api } from './api';

const facilityPage = pageOf(facility);

const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    mapRegion: build.query<Area, void>({
      query: () => ({ url: '/tiles/region', answer: area }),
    }),
    facilitiesNamed: build.query<Page<Facility>, string>({
      query: (q) => ({ url: '/facilities/named', params: { q }, answer: facilityPage }),
    }),
  }),
});

export const { useMapRegionQuery, useFacilitiesNamedQuery } = placesApi;
