import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Banner } from './Banner';
import { problemOf } from './problem';

export function RetryBanner({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  return (
    <Banner
      tone="caution"
      icon={CloudOff}
      title={copy.common.couldNotLoad}
      message={problemOf(error).message}
      actions={[{ label: copy.common.tryAgain, onPress: onRetry }]}
    />
  );
}
