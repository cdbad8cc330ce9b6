import { useState, type ReactNode } from 'react';
import { useFacilitiesNamedQuery } from '@/src/api/places';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { SearchBox } from '@/src/ui/SearchBox';
import { useDebounced } from '@/src/ui/use-debounced';
import { FACILITY_ICONS } from '../facility-icons';
import type { Place } from '../place';

const words = copy.map.picker;

function Matches({ typed, onPick }: { typed: string; onPick(place: Place): void }): ReactNode {
  const matches = useFacilitiesNamedQuery(typed);
  return (
    <QueryView query={matches}>
      {({ items }) =>
        items.length === 0 ? (
          <Hint>{words.noFacility}</Hint>
        ) : (
          <Rows>
            {items.map(({ id, kind, name, address, lat, lng }) => (
              <Row
                key={id}
                icon={FACILITY_ICONS[kind]}
                tone="blue"
                title={name}
                detail={address}
                onPress={() => onPick({ name, lat, lng })}
              />
            ))}
          </Rows>
        )
      }
    </QueryView>
  );
}

export function ByFacility({ onPick }: { onPick(place: Place): void }): ReactNode {
  const [typed, setTyped] = useState('');
  const settled = useDebounced(typed.trim());
  return (
    <>
      <SearchBox label={words.facilitySearch} value={typed} onChange={setTyped} />
      {settled === '' ? <Hint>{words.facilityHint}</Hint> : <Matches typed={settled} onPick={onPick} />}
    </>
  );
}
