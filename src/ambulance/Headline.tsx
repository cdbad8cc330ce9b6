import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/src/ui/Text';
import { useAnnouncement } from '@/src/ui/use-announcement';

/** The top of the sheet under a map. A screen reader says it when it changes; the detail changes too often for that. */
export function Headline({ overline, title, detail }: { overline: string; title: string; detail: string }): ReactNode {
  useAnnouncement(`${overline}. ${title}`);
  return (
    <View>
      <Text variant="label" color="accent">
        {overline}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="caption">{detail}</Text>
    </View>
  );
}
