import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Row } from '../Row';
import { Toggle } from '../Toggle';
import type { FieldProps } from './field';

/** A row with a switch. Put it in `Rows`. */
export function ToggleField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>): ReactNode {
  const { control, name, label, hint } = props;
  const { field } = useController({ control, name });
  const toggle = <Toggle label={label} isOn={Boolean(field.value)} onChange={field.onChange} />;
  return <Row title={label} detail={hint} control={toggle} />;
}
