import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Text } from '@/src/ui/Text';

export function Disclaimer(): ReactNode {
  return <Text variant="caption">{copy.symptoms.disclaimer}</Text>;
}
