import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { TextButton } from '@/src/ui/TextButton';
import { useAction } from '@/src/ui/use-action';

const DAILYMED_LABEL = 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm';

export function LabelLink({ setId }: { setId: string }): ReactNode {
  const { openInBrowser } = useDevice();
  const open = useAction(() => openInBrowser(`${DAILYMED_LABEL}?setid=${encodeURIComponent(setId)}`));
  return <TextButton label={copy.drugs.page.openLabel} onPress={open.run} />;
}
