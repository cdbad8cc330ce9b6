import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon icon={Info} color="caption" size={17} />
      <Text variant="caption" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
