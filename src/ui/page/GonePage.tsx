import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Empty } from '../Empty';
import { goBack } from '../go-back';
import { Page } from './Page';

/** For an address that leads nowhere, or to an entry that has been deleted. */
export function GonePage(): ReactNode {
  const { gone } = copy.common;
  return (
    <Page title={gone.title}>
      <Empty
        icon={SearchX}
        title={gone.heading}
        message={gone.message}
        action={{ label: gone.action, onPress: goBack }}
      />
    </Page>
  );
}
