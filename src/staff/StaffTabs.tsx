import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { PillTabs } from '@/src/ui/navigation/PillTabs';

const TABS = Object.entries(copy.staff.tabs).map(([name, title]) => ({ name, title }));

export function StaffTabs(): ReactNode {
  return <PillTabs tabs={TABS} />;
}
