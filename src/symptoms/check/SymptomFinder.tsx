import type { SymptomQuery } from '@halewise/core/symptoms/symptom';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useSymptomsQuery } from '@/src/api/symptoms';
import { copy } from '@/src/i18n/copy';
import { useIsOnline } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { Rows } from '@/src/ui/Card';
import { Empty } from '@/src/ui/Empty';
import { Icon } from '@/src/ui/Icon';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useDebounced } from '@/src/ui/use-debounced';
import type { Person } from '../wording';
import type { Area } from './area-looks';
import { AreaTiles } from './AreaTiles';
import type { Choice } from './draft';

const { pick: words, areas } = copy.symptoms;

interface PickProps {
  onPick(symptom: Choice): void;
}

function ChoiceRows({ choices, onPick }: PickProps & { choices: Choice[] }): ReactNode {
  return (
    <Rows>
      {choices.map((choice) => (
        <Row
          key={choice.id}
          title={choice.name}
          trailing={<Icon icon={Plus} color="accent" />}
          onPress={() => onPick(choice)}
        />
      ))}
    </Rows>
  );
}

function Matches({ wanted, fallback, onPick }: PickProps & { wanted: SymptomQuery; fallback: ReactNode }): ReactNode {
  const query = useSymptomsQuery(wanted);
  const hasNoMatch = query.data?.items.length === 0;
  return (
    <>
      <QueryView query={query}>
        {({ items }) =>
          hasNoMatch ? <Empty icon={SearchX} {...words.noMatch} /> : <ChoiceRows choices={items} onPick={onPick} />
        }
      </QueryView>
      {(query.isError || hasNoMatch) && fallback}
    </>
  );
}

interface SymptomFinderProps extends PickProps {
  person: Person;
  search: string;
  area: Area | null;
  emergencySigns: Choice[];
  onChooseArea(area: Area | null): void;
}

/** Matches for the search, or the areas to browse. Without the server or a match, it offers the emergency signs. */
export function SymptomFinder(props: SymptomFinderProps): ReactNode {
  const { person, search, area, emergencySigns, onChooseArea, onPick } = props;
  const { age, sex } = person;
  const isOnline = useIsOnline();
  const q = useDebounced(search.trim());
  const signRows = <ChoiceRows choices={emergencySigns} onPick={onPick} />;
  const signSection = (
    <>
      <SectionLabel title={areas.emergency} />
      {signRows}
    </>
  );

  if (q) return <Matches wanted={{ q, age, sex }} fallback={signSection} onPick={onPick} />;
  if (!isOnline) {
    return (
      <>
        <Banner tone="caution" icon={CloudOff} {...words.offline} />
        {signSection}
      </>
    );
  }
  if (!area) {
    return (
      <>
        <SectionLabel title={words.browse} />
        <AreaTiles person={person} onChoose={onChooseArea} />
      </>
    );
  }
  return (
    <>
      <SectionLabel title={areas[area]} action={{ label: words.allAreas, onPress: () => onChooseArea(null) }} />
      {area === 'emergency' ? signRows : <Matches wanted={{ area, age, sex }} fallback={signSection} onPick={onPick} />}
    </>
  );
}
