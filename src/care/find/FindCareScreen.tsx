import { areaAround } from '@halewise/core/geo/area';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import type { CareMatch } from '@/src/api/care';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { formatDistance } from '@/src/map/distance';
import { FACILITY_ICONS } from '@/src/map/facility-icons';
import { MapListScreen } from '@/src/map/MapListScreen';
import type { MapProps } from '@/src/map/MapView';
import { useMyPlace } from '@/src/map/use-my-place';
import { WhereAmI } from '@/src/map/WhereAmI';
import { Chip, ChipCloud } from '@/src/ui/Chip';
import { Empty } from '@/src/ui/Empty';
import { QueryView } from '@/src/ui/QueryView';
import { RoundButton } from '@/src/ui/RoundButton';
import { SearchBox } from '@/src/ui/SearchBox';
import { DoctorRow, FacilityRow } from '../ListingRows';
import { CareFilters, WIDEST_KM } from './CareFilters';
import { facilityOf, useCareSearch } from './use-care-search';

const words = copy.care.find;
const FACILITIES_IN_VIEW = 3;
const WIDEST = { radius: WIDEST_KM * 1000, area: null };

function MatchRow({ match, isSpecialtyKnown }: { match: CareMatch; isSpecialtyKnown: boolean }): ReactNode {
  if (!('facility' in match)) return <FacilityRow facility={match} />;
  const where = joinDetails(match.facility.name, formatDistance(match.metres));
  return <DoctorRow doctor={match} where={where} isSpecialtyKnown={isSpecialtyKnown} />;
}

export function FindCareScreen(): ReactNode {
  const me = useMyPlace();
  const { choices, change, query, matches, facilities } = useCareSearch(me.place);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = facilities.find(({ id }) => id === selectedId);

  const map: MapProps | null = me.place && {
    focus: choices.area ?? areaAround(me.place, ...facilities.slice(0, FACILITIES_IN_VIEW)),
    me: me.place,
    selectedId,
    markers: facilities.map(({ id, name, kind, lat, lng }) => ({
      id,
      point: { lat, lng },
      label: name,
      face: FACILITY_ICONS[kind],
      onPress: () => setSelectedId(id === selectedId ? null : id),
    })),
    onSearchArea: (area) => change({ area }),
    onRecentre: choices.area ? () => change({ area: null }) : undefined,
  };

  const found = query.hasNextPage ? words.foundMany[choices.kind] : words.found[choices.kind](matches.length);
  const canWiden = choices.area !== null || choices.radius < WIDEST.radius;
  const widen = canWiden ? { label: words.widen(WIDEST_KM), onPress: () => change(WIDEST) } : undefined;

  return (
    <MapListScreen
      map={map}
      header={
        <>
          <SearchBox
            label={words.search}
            value={choices.typed}
            onChange={(typed) => change({ typed })}
            className="flex-1"
          />
          <RoundButton
            icon={CalendarCheck}
            label={copy.care.appointments.title}
            onPress={() => router.push('/appointments')}
          />
        </>
      }
      filters={<CareFilters filters={choices} onChange={change} />}
      title={selected?.name ?? (matches.length > 0 ? found : words.title)}
      items={selected ? matches.filter((match) => facilityOf(match).id === selected.id) : matches}
      renderItem={(match) => <MatchRow match={match} isSpecialtyKnown={choices.specialty !== 'any'} />}
      onRefresh={me.place ? query.refetch : me.locate}
      onEndReached={() => query.hasNextPage && !query.isFetching && !selected && query.fetchNextPage?.()}
    >
      <WhereAmI me={me} reason={words.whyLocation} />
      {selected && (
        <ChipCloud>
          <Chip icon={X} label={words.showAll} onPress={() => setSelectedId(null)} />
          <Chip label={words.aboutFacility} onPress={() => router.push(`/care/facilities/${selected.id}`)} />
        </ChipCloud>
      )}
      {me.place && (
        <QueryView query={query}>
          {() => matches.length === 0 && <Empty icon={SearchX} {...words.nothing} action={widen} />}
        </QueryView>
      )}
    </MapListScreen>
  );
}
