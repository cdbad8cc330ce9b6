import type { Allergen } from '@halewise/core/drugs/allergen';
import { foldText } from '@halewise/core/text/fold';
import type { Allergy } from '@halewise/core/users/health-profile';
import Layers from 'lucide-react-native/icons/layers';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useAllergensQuery } from '@/src/api/drugs';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import type { Glyph } from '@/src/ui/Icon';
import { useSheet } from '@/src/ui/overlay/sheets';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Skeleton } from '@/src/ui/Skeleton';
import { Search } from '../search/Search';

const words = copy.drugs.profile;

export const ALLERGY_ICONS: Record<Allergy['kind'], Glyph> = { class: Layers, ingredient: Pill, other: PenLine };

interface ChoicesProps {
  text: string;
  onPick(allergy: Allergy): void;
}

function describe({ kind, examples }: Allergen): string {
  return examples.length > 0 ? words.suchAs(examples) : words.kinds[kind];
}

function ListedAllergens({ text, onPick }: ChoicesProps): ReactNode {
  const { data, isError } = useAllergensQuery(text);
  if (isError) return <Hint>{words.searchUnreachable}</Hint>;
  if (!data) return <Skeleton />;
  if (data.items.length === 0) return null;
  return (
    <Rows>
      {data.items.map((allergen) => (
        <Row
          key={allergen.kind + allergen.key}
          icon={ALLERGY_ICONS[allergen.kind]}
          tone="rose"
          title={allergen.name}
          detail={describe(allergen)}
          onPress={() => onPick(allergen)}
        />
      ))}
    </Rows>
  );
}

function TypedAllergy({ text, onPick }: ChoicesProps): ReactNode {
  const pick = (): void => onPick({ kind: 'other', key: foldText(text), name: text });
  return (
    <Rows>
      <Row icon={ALLERGY_ICONS.other} title={words.addTyped(text)} detail={words.addTypedDetail} onPress={pick} />
    </Rows>
  );
}

/** Asks for an allergy. What was typed can always be taken as it is, so the list need not be reachable. */
export function usePickAllergy(): () => Promise<Allergy | null> {
  const openSheet = useSheet();
  return () =>
    openSheet<Allergy>(words.addAllergy, (close) => (
      <Search label={words.search} isInSheet>
        {(settled, typed) => (
          <>
            {settled === '' && <SectionLabel title={words.common} />}
            <ListedAllergens text={settled} onPick={close} />
            {typed !== '' && <TypedAllergy text={typed} onPick={close} />}
          </>
        )}
      </Search>
    ));
}
