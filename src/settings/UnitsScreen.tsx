import { unitChoices } from '@halewise/core/users/units';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useUnits } from '@/src/store/preferences';
import { Labelled } from '@/src/ui/form/field';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { Segments } from '@/src/ui/Segments';

const words = copy.settings.units;

export function UnitsScreen(): ReactNode {
  const [units, changeUnits] = useUnits();
  return (
    <Page overline={copy.settings.title} title={words.title}>
      {unitChoices.keyof().options.map((quantity) => (
        <Labelled key={quantity} label={words[quantity]}>
          <Segments
            options={unitChoices.shape[quantity].options.map((unit) => ({ value: unit, label: unit }))}
            value={units[quantity]}
            onChange={(unit) => changeUnits({ [quantity]: unit })}
          />
        </Labelled>
      ))}
      <Hint>{words.hint}</Hint>
    </Page>
  );
}
