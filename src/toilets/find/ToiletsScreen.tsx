import { toiletFilter } from '@halewise/core/toilets/search';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ToiletIcon from 'lucide-react-native/icons/toilet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { MapListScreen } from '@/src/map/MapListScreen';
import { useMyPlace } from '@/src/map/use-my-place';
import { WhereAmI } from '@/src/map/WhereAmI';
import { Button } from '@/src/ui/Button';
import { Chip, ChipCloud } from '@/src/ui/Chip';
import { Empty } from '@/src/ui/Empty';
import { QueryView } from '@/src/ui/QueryView';
import { ToiletRow } from './ToiletRow';
import { useToiletMap } from './use-toilet-map';
import { MOST_LISTED, useToiletSearch, type ToiletSearchState } from './use-toilet-search';

const words = copy.toilets;
const ADD = { icon: Plus, label: words.form.add, onPress: () => router.push('/toilets/new') };

function titleFor(found: number): string {
  if (found === 0) return words.title;
  return found === MOST_LISTED ? words.nearest(found) : words.found(found);
}

function NothingFound({ search: { filters, setFilters } }: { search: ToiletSearchState }): ReactNode {
  return Object.values(filters).includes(true) ? (
    <Empty icon={SearchX} {...words.noMatch} action={{ label: words.clearFilters, onPress: () => setFilters({}) }} />
  ) : (
    <Empty icon={ToiletIcon} tone="blue" {...words.none} action={ADD} />
  );
}

export function ToiletsScreen(): ReactNode {
  const me = useMyPlace();
  const search = useToiletSearch(me.place);
  const { map, picked, showAll } = useToiletMap(me.place, search);
  const { filters, setFilters, query, toilets } = search;
  const hasPicked = picked.length > 0;

  return (
    <MapListScreen
      map={map}
      header={<Button variant="secondary" size="small" className="shrink" {...ADD} />}
      filters={toiletFilter.options.map((filter) => (
        <Chip
          key={filter}
          role="checkbox"
          label={words.filters[filter]}
          isSelected={filters[filter]}
          onPress={() => setFilters({ ...filters, [filter]: !filters[filter] })}
        />
      ))}
      title={hasPicked ? words.here(picked.length) : titleFor(toilets.length)}
      items={hasPicked ? picked : toilets}
      renderItem={(toilet) => me.place && <ToiletRow toilet={toilet} from={me.place} />}
      onRefresh={me.place ? query.refetch : me.locate}
    >
      <WhereAmI me={me} reason={words.whyLocation} />
      {hasPicked && (
        <ChipCloud>
          <Chip icon={X} label={words.showAll} onPress={showAll} />
        </ChipCloud>
      )}
      {me.place && (
        <QueryView query={query}>{() => toilets.length === 0 && <NothingFound search={search} />}</QueryView>
      )}
    </MapListScreen>
  );
}
