import { unitFor } from '@halewise/core/users/units';
import { defaultLimits, ownLimits } from '@halewise/core/vitals/judge';
import {
  highLimitIsInclusive,
  LIMIT_NAMES,
  loosensCritical,
  withOverrides,
  type Limits,
} from '@halewise/core/vitals/limits';
import { measure as anyMeasure, typeOfMeasure } from '@halewise/core/vitals/measures';
import { thresholdLog } from '@halewise/core/vitals/threshold';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { useUnits } from '@/src/store/preferences';
import { Button } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { Grid } from '@/src/ui/Grid';
import { Hint } from '@/src/ui/Hint';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { useAction } from '@/src/ui/use-action';
import { usePersonToday } from '../use-person';
import { RangeBar } from './RangeBar';
import { personalLimits, setsAnyLimit } from './summary';
import { thresholdForm, typedLimits } from './threshold-form';

const words = copy.vitals.thresholds;

export function EditThresholdScreen(): ReactNode {
  const measure = anyMeasure.catch('systolic').parse(useLocalSearchParams().measure);
  const { logs } = useServices();
  const confirm = useConfirm();
  const person = usePersonToday();
  const unit = unitFor(typeOfMeasure(measure), useUnits()[0]);
  const defaults = defaultLimits(measure, person);
  const saved = personalLimits(person, measure);

  const contract = thresholdForm(measure, unit, defaults);
  const form = useForm({ resolver: zodResolver(contract), defaultValues: typedLimits(saved, unit) });
  const asTyped = contract.safeParse(useWatch({ control: form.control })).data ?? saved;

  async function storeIfConfirmed(own: Limits): Promise<boolean> {
    const loosens = loosensCritical(ownLimits(measure, person), withOverrides(defaults, own));
    if (loosens && !(await confirm(words.loosenQuestion))) return false;
    await logs.save(thresholdLog, { id: logs.idFor(thresholdLog, measure), type: measure, ...own });
    return true;
  }

  async function save(own: Limits): Promise<boolean> {
    const isStored = await storeIfConfirmed(own);
    if (isStored) goBack();
    return isStored;
  }

  const reset = useAction(async () => {
    if (await storeIfConfirmed({})) form.reset(typedLimits({}, unit));
  });

  return (
    <FormPage
      overline={words.title}
      title={words.measures[measure]}
      form={form}
      submitLabel={copy.common.save}
      onSubmit={save}
    >
      <Card>
        <RangeBar measure={measure} limits={withOverrides(defaults, asTyped)} unit={unit} />
      </Card>
      <Grid columns={2}>
        {LIMIT_NAMES.map((name) => (
          <TextField
            key={name}
            control={form.control}
            name={name}
            label={words.limit(name, highLimitIsInclusive(measure))}
            placeholder={typedLimits(defaults, unit)[name] || words.noLimit}
            unit={unit}
            inputMode="decimal"
          />
        ))}
      </Grid>
      <Hint>{words.blankHint}</Hint>
      {setsAnyLimit(saved) && <Button variant="secondary" icon={RotateCcw} label={words.reset} onPress={reset.run} />}
    </FormPage>
  );
}
