import { INDICATORS, type Indicator } from '@halewise/core/baby/growth';
import type { GrowthPoint } from '@halewise/core/baby/growth-history';
import { growthNotices } from '@halewise/core/baby/growth-notices';
import { useState, type ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { optionsOf } from '@/src/ui/option';
import type { BabyProps } from '../for-baby';
import { GrowthChartCard } from './GrowthChartCard';
import { describeNotice } from './wording';

const INDICATOR_OPTIONS = optionsOf(INDICATORS, copy.baby.growth.indicators);

export function GrowthSection({ baby, history }: BabyProps & { history: GrowthPoint[] }): ReactNode {
  const [indicator, setIndicator] = useState<Indicator>('weightForAge');
  const notices = growthNotices(baby.birthDate, history).map(describeNotice);
  return (
    <>
      {notices.map((notice) => (
        <Banner key={notice.title} {...notice} />
      ))}
      <ChipStrip>
        <ChoiceChips options={INDICATOR_OPTIONS} value={indicator} onChange={setIndicator} />
      </ChipStrip>
      <GrowthChartCard baby={baby} history={history} indicator={indicator} hasNotice={notices.length > 0} />
    </>
  );
}
