import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';

export interface FieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** The classes of a field's white box. */
export function boxClasses({ hasError, isFocused }: { hasError: boolean; isFocused?: boolean }): string {
  const resting = isFocused ? 'border-accent' : 'border-line';
  return `rounded-card border-[1.5px] bg-card px-4 ${hasError ? 'border-danger' : resting}`;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint beneath. */
export function Labelled({ label, hint, error, children }: LabelledProps): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
