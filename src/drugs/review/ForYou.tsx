import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { FindingBanners } from '../findings/FindingBanners';
import type { MedicineCheck } from './use-medicine-check';

const { marks, reasons } = copy.drugs.myReview;

/** What one medicine means for this person. A check that did not happen is said, so that silence never reassures. */
export function ForYou({ check: { key, status, findings } }: { check: MedicineCheck }): ReactNode {
  return (
    <>
      <FindingBanners medicineKey={key} findings={findings} />
      {status && status !== 'checked' && (
        <Banner tone="blue" icon={CircleQuestionMark} title={marks[status]} message={reasons[status]} />
      )}
    </>
  );
}
