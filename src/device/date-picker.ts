import type { ComponentType } from 'react';

export interface DateRequest {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  min?: Date;
  max?: Date;
}

export type InlinePickerProps = DateRequest & { onChange(value: Date): void };

/** Android picks dates in a dialog of its own; iOS gives a wheel for us to put in a sheet. */
export type DatePicker =
  { openDialog(request: DateRequest): Promise<Date | null> } | { Inline: ComponentType<InlinePickerProps> };
