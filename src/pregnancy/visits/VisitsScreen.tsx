import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';
import { LogVisitButton } from './LogVisitButton';
import { VisitFindings } from './VisitFindings';
import { VisitTimeline } from './VisitTimeline';

const words = copy.pregnancy.visits;

function Visits({ pregnancy }: PregnancyProps): ReactNode {
  const { sync } = useServices();
  return (
    <Page overline={copy.pregnancy.title} title={words.title} onRefresh={sync.run} footer={<LogVisitButton />}>
      <VisitFindings pregnancy={pregnancy} />
      <SyncNotice />
      <Banner tone="accent" icon={Stethoscope} {...words.everyVisit} />
      <VisitTimeline pregnancy={pregnancy} />
      <Hint>{words.credit}</Hint>
    </Page>
  );
}

export const VisitsScreen = forActivePregnancy(Visits);
