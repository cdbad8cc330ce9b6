import Pill from 'lucide-react-native/icons/pill';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatAge } from '@/src/i18n/format';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useAction } from '@/src/ui/use-action';
import { CheckerRow } from '../checker/CheckerRow';
import { FindingCards } from '../findings/FindingCards';
import { isMajor, type NamedFinding } from '../findings/named-finding';
import { HealthProfileRow } from '../profile/HealthProfileRow';
import { useMyReview, type MyReview } from './my-review';
import { reviewMyMedicines } from './reviewer';
import { UncheckedMedicines } from './UncheckedMedicines';

const words = copy.drugs.myReview;
const SHOWN_AT_A_TIME = 10;

/** Many medicines can have hundreds of findings. No major one waits behind the button. */
function WorstFindings({ findings }: { findings: NamedFinding[] }): ReactNode {
  const [lesserShown, setLesserShown] = useState(SHOWN_AT_A_TIME);
  const shown = findings.slice(0, findings.filter(isMajor).length + lesserShown);
  const showMore = (): void => setLesserShown(lesserShown + SHOWN_AT_A_TIME);
  return (
    <>
      <FindingCards findings={shown} />
      {shown.length < findings.length && <Button variant="secondary" label={words.showMore} onPress={showMore} />}
    </>
  );
}

function Outcome({ review: { medicines, findings, checkedAt } }: { review: MyReview }): ReactNode {
  const services = useServices();
  const now = useNow();
  const check = useAction(() => reviewMyMedicines(services));
  const isWaiting = medicines.some(({ status }) => status === 'not_yet_checked');
  const isClear = findings.length === 0 && medicines.every(({ status }) => status === 'checked');
  return (
    <>
      <SectionLabel
        title={checkedAt && !isWaiting ? words.checked(formatAge(checkedAt, now)) : words.waiting}
        action={{ label: check.isBusy ? words.checking : words.checkNow, onPress: check.run }}
      />
      <UncheckedMedicines medicines={medicines} />
      <WorstFindings findings={findings} />
      {isClear && (
        <Empty
          icon={ShieldCheck}
          title={words.nothingKnown.title}
          message={words.nothingKnown.message(medicines.length)}
        />
      )}
      <Hint>{copy.drugs.checker.caveat}</Hint>
    </>
  );
}

/** The Medicines tab's view of what was found about the person's own medicines. */
export function MyFindingsView(): ReactNode {
  const review = useMyReview();
  return (
    <>
      {review.medicines.length > 0 ? (
        <Outcome review={review} />
      ) : (
        <WhenHistoryKnown>
          <Empty icon={Pill} tone="violet" {...words.noMedicines} />
        </WhenHistoryKnown>
      )}
      <SectionLabel title={words.more} />
      <Rows>
        <HealthProfileRow />
        <CheckerRow />
      </Rows>
    </>
  );
}
