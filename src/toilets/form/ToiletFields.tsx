import { toiletAccess } from '@halewise/core/toilets/toilet';
import ToiletIcon from 'lucide-react-native/icons/toilet';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { PinField } from '@/src/map/PinField';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { TextField } from '@/src/ui/form/TextField';
import { optionsOf } from '@/src/ui/option';
import type { YesOrNoFact } from '../wording';
import type { ToiletForm } from './toilet-form';

const words = copy.toilets;
const NOT_SURE = { value: null, label: words.form.notSure };
const ACCESS = [...optionsOf(toiletAccess.exclude(['private']).options, words.access), NOT_SURE];
const FACTS: YesOrNoFact[] = ['paid', 'accessible', 'babyChanging'];

export function ToiletFields({ form: { control }, underPin }: { form: ToiletForm; underPin?: ReactNode }): ReactNode {
  const pin = useController({ control, name: 'pin' });
  return (
    <>
      <PinField
        label={words.form.pin}
        icon={ToiletIcon}
        value={pin.field.value}
        onChange={pin.field.onChange}
        error={pin.fieldState.error?.message}
      />
      {underPin}
      <TextField control={control} name="name" label={words.form.name} placeholder={words.form.nameExample} />
      <ChoiceField control={control} name="access" label={words.access.label} options={ACCESS} />
      {FACTS.map((fact) => (
        <ChoiceField
          key={fact}
          control={control}
          name={fact}
          label={words[fact].label}
          options={[{ value: true, label: words[fact].yes }, { value: false, label: words[fact].no }, NOT_SURE]}
        />
      ))}
      <TextField control={control} name="hours" label={words.hours} hint={words.form.hoursHint} />
      <TextField control={control} name="note" label={words.note} hint={words.form.noteHint} multiline />
    </>
  );
}
