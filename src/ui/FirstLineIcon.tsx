import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { useIsLargeText } from './use-is-large-text';

/** An icon beside a paragraph. It stays level with the first line when large text makes that taller. */
export function FirstLineIcon(props: ComponentProps<typeof Icon>): ReactNode {
  return (
    <View className={useIsLargeText() ? 'pt-2' : 'pt-0'}>
      <Icon {...props} />
    </View>
  );
}
