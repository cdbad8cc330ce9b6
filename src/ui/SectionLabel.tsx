import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { useIsLargeText } from './use-is-large-text';

interface SectionLabelProps {
  title: string;
  /** A count or a status at the end of the rule. */
  note?: string;
  action?: TextButtonProps;
}

export function SectionLabel({ title, note, action }: SectionLabelProps): ReactNode {
  const wrapping = useIsLargeText() && (note || action) ? 'flex-wrap' : 'flex-nowrap';
  return (
    <View className={`mt-2 flex-row items-center gap-2.5 ${wrapping}`}>
      <Text role="heading" variant="label" className="shrink">
        {title}
      </Text>
      <View className="h-px flex-1 bg-line" />
      {note ? (
        <Text variant="label" color="accent">
          {note}
        </Text>
      ) : null}
      {action && <TextButton {...action} />}
    </View>
  );
}
