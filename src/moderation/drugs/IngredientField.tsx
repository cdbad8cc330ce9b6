import type { IngredientPair, InteractionInput } from '@halewise/core/drugs/editor';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useIngredientsQuery } from '@/src/api/drug-editor';
import { Search } from '@/src/drugs/search/Search';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { PickerBox } from '@/src/ui/form/PickerBox';
import { Hint } from '@/src/ui/Hint';
import { useSheet } from '@/src/ui/overlay/sheets';
import { QueryView } from '@/src/ui/QueryView';
import { Row } from '@/src/ui/Row';

const words = copy.drugs.editor.pair;

function Ingredients({ text, onPick }: { text: string; onPick(name: string): void }): ReactNode {
  const query = useIngredientsQuery(text);
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length > 0 ? (
          <Rows>
            {items.map(({ name }) => (
              <Row key={name} title={name} onPress={() => onPick(name)} />
            ))}
          </Rows>
        ) : (
          <Hint>{words.noIngredient}</Hint>
        )
      }
    </QueryView>
  );
}

interface IngredientFieldProps {
  control: Control<InteractionInput>;
  name: keyof IngredientPair;
  label: string;
}

export function IngredientField({ control, name, label }: IngredientFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const openSheet = useSheet();

  async function pick(): Promise<void> {
    const picked = await openSheet<string>(label, (close) => (
      <Search label={words.searchIngredient} isInSheet>
        {(text) => (text ? <Ingredients text={text} onPick={close} /> : <Hint>{words.ingredientHint}</Hint>)}
      </Search>
    ));
    if (picked) field.onChange(picked);
  }

  return (
    <PickerBox label={label} shown={field.value} icon={SearchIcon} error={fieldState.error?.message} onPress={pick} />
  );
}
