import type { Application } from '@halewise/core/accounts/application';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';

export function ModeratorsReason({ application }: { application?: Application | null }): ReactNode {
  if (!application?.reason) return null;
  return <Banner tone="caution" title={copy.accounts.waiting.reason} message={application.reason} />;
}
