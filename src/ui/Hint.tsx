import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FirstLineIcon } from './FirstLineIcon';
import { Text } from './Text';

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <FirstLineIcon icon={Info} color="caption" size={17} />
      <Text variant="caption" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
