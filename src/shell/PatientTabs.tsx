import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { PillTabs } from '@/src/ui/navigation/PillTabs';

const TABS = Object.entries(copy.home.tabs).map(([name, title]) => ({ name, title }));

export function PatientTabs(): ReactNode {
  return <PillTabs tabs={TABS} />;
}
