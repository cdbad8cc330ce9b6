import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { Card } from '@/src/ui/Card';
import { Icon } from '@/src/ui/Icon';
import { Text } from '@/src/ui/Text';
import { Paragraphs } from './Paragraphs';

const words = copy.drugs.page;

export function BoxedWarning({ text }: { text: string }): ReactNode {
  return (
    <Card isUrgent>
      <View className="flex-row items-center gap-2">
        <Icon icon={OctagonAlert} color="danger" />
        <Text role="heading" variant="strong" color="danger" className="flex-1">
          {words.sections.boxedWarning}
        </Text>
      </View>
      <Paragraphs text={text} color="ink" />
      <Text variant="caption">{words.boxedHint}</Text>
    </Card>
  );
}
