import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { goBack } from './go-back';
import { RoundButton } from './RoundButton';

export function BackButton({ onPress = goBack }: { onPress?(): void }): ReactNode {
  return <RoundButton icon={ChevronLeft} label={copy.common.back} onPress={onPress} />;
}
