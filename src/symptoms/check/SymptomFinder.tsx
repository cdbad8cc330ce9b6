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
import { AreaTiles, type Area } from './AreaTiles';
import type { Choice } from './draft';

const { pick: words, areas } = copy.symptoms;

interface PickProps {
  onPick(symptom: Choice): void;
}

function ChoiceRows({ choices, onPick }: PickProps & { choices: Choice[] }): ReactNode {
  if (choices.length === 0) return <Empty icon={SearchX} {...words.noMatch} />;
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

function Matches({
  wanted,
  whenFailed,
  onPick,
}: PickProps & { wanted: SymptomQuery; whenFailed: ReactNode }): ReactNode {
  const query = useSymptomsQuery(wanted);
  return (
    <>
      <QueryView query={query}>{({ items }) => <ChoiceRows choices={items} onPick={onPick} />}</QueryView>
      {query.isError && whenFailed}
    </>
  );
}

interface SymptomFinderProps extends PickProps {
  search: string;
  area: Area | null;
  emergencySigns: Choice[];
  onChooseArea(area: Area | null): void;
}

/** Matches for the search, or the areas to browse. Without the server it offers the emergency signs. */
export function SymptomFinder({ search, area, emergencySigns, onChooseArea, onPick }: SymptomFinderProps): ReactNode {
  const isOnline = useIsOnline();
  const q = useDebounced(search.trim());
  const signRows = <ChoiceRows choices={emergencySigns} onPick={onPick} />;
  const signSection = (
    <>
      <SectionLabel title={areas.emergency} />
      {signRows}
    </>
  );

  if (q) return <Matches wanted={{ q }} whenFailed={signSection} onPick={onPick} />;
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
        <AreaTiles onChoose={onChooseArea} />
      </>
    );
  }
  return (
    <>
      <SectionLabel title={areas[area]} action={{ label: words.allAreas, onPress: () => onChooseArea(null) }} />
      {area === 'emergency' ? signRows : <Matches wanted={{ area }} whenFailed={signSection} onPick={onPick} />}
    </>
  );
}
