import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { TextField } from '@/src/ui/form/TextField';
import { Grid } from '@/src/ui/Grid';

const words = copy.pregnancy.checkUp;

interface PressureFieldsProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  upper: FieldPath<Values>;
  lower: FieldPath<Values>;
}

export function PressureFields<Values extends FieldValues, Parsed>(
  props: PressureFieldsProps<Values, Parsed>,
): ReactNode {
  const { control, upper, lower } = props;
  return (
    <Grid columns={2}>
      <TextField control={control} name={upper} label={words.upper} unit="mmHg" inputMode="numeric" />
      <TextField control={control} name={lower} label={words.lower} unit="mmHg" inputMode="numeric" />
    </Grid>
  );
}
