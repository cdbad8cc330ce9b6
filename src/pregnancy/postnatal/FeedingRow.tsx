import { currentFeeding } from '@halewise/core/pregnancy/maternity';
import { feeding, feedingLog } from '@halewise/core/pregnancy/postnatal-check';
import Milk from 'lucide-react-native/icons/milk';
import type { ReactNode } from 'react';
import { selectMaternityRecords } from '@/src/alerts/maternal';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { useAppSelector, useServices } from '@/src/store/hooks';
import { optionsOf } from '@/src/ui/option';
import { useChoose } from '@/src/ui/overlay/use-choose';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';

const words = copy.pregnancy.postnatal;

export const FEEDING_OPTIONS = optionsOf(feeding.options, words.feedings);

export function FeedingRow(): ReactNode {
  const { logs } = useServices();
  const today = useToday();
  const current = currentFeeding(useAppSelector(selectMaternityRecords), today);
  const choose = useChoose();
  const change = useAction(async () => {
    const chosen = await choose(words.feedingNow, FEEDING_OPTIONS, current);
    if (chosen) await logs.save(feedingLog, { id: logs.idFor(feedingLog, 'own'), date: today, feeding: chosen });
  });
  const detail = current ? words.feedings[current] : words.feedingUnknown;
  return <Row icon={Milk} tone="blue" title={words.feeding} detail={detail} onPress={change.run} />;
}
