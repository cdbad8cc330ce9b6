import { visitFindings, type VisitFinding } from '@halewise/core/pregnancy/visit-findings';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import type { Tone } from '@/src/ui/tokens';
import type { PregnancyProps } from '../for-pregnancy';
import { usePregnancyRecords } from '../select';

const TONES: Record<VisitFinding, Tone> = {
  proteinWithPressure: 'danger',
  severeAnaemia: 'danger',
  protein: 'caution',
  anaemia: 'caution',
};

export function VisitFindings({ pregnancy }: PregnancyProps): ReactNode {
  return visitFindings(usePregnancyRecords(pregnancy.id).visits).map((finding) => (
    <Banner key={finding} tone={TONES[finding]} {...copy.pregnancy.visits.findings[finding]} />
  ));
}
