import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/src/ui/Icon';
import { Text } from '@/src/ui/Text';
import type { Tone } from '@/src/ui/tokens';

interface PassageProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  text: string;
}

/** A few sentences under a heading, for what is too long for a row's detail. Put it in `Rows`. */
export function Passage({ icon, tone = 'accent', title, text }: PassageProps): ReactNode {
  return (
    <View className="gap-1.5 py-3.5">
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} color={tone} size={18} />
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  );
}
