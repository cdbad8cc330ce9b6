import type { Glyph } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
}

/** Options from a contract's values and the words for them. */
export function optionsOf<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
