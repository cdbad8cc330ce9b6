import type { DoseEvent, DoseStatus } from '@halewise/core/reminders/doses';
import { isDueNow } from '@halewise/core/reminders/timing';
import { localDate } from '@halewise/core/time/calendar';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { formatClockTime, joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Badge } from '@/src/ui/Badge';
import { Button, ButtonRow } from '@/src/ui/Button';
import { Icon } from '@/src/ui/Icon';
import { Tick } from '@/src/ui/Tick';
import { PillRow } from '../PillRow';
import { useStockLevel } from '../stock/stock-levels';
import { describeMark } from '../wording';
import { useDoseActions } from './use-dose-actions';

const words = copy.reminders.dose;

const SIGNS: Record<DoseStatus, ReactNode> = {
  pending: null,
  taken: <Tick isDone />,
  skipped: (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-line">
      <Icon icon={Minus} color="secondary" size={16} />
    </View>
  ),
  missed: <Badge tone="danger" label={words.missed} />,
};

export function DoseRow({ dose, now }: { dose: DoseEvent; now: Date }): ReactNode {
  const { take, skip, openMenu } = useDoseActions();
  const isUnsent = useIsUnsent(dose.markId ?? '');
  const stock = useStockLevel(dose.reminderId);
  const time = formatClockTime(dose.time);
  const today = localDate(now);
  const isOpen = dose.markId === null && dose.date <= today;
  const lowStock = isOpen && dose.date === today && stock?.lowSince && copy.reminders.stock.low(stock.daysLeft);

  return (
    <View>
      <PillRow
        title={dose.drugName}
        detail={joinDetails(dose.dose, describeMark(dose), lowStock, isUnsent && copy.common.waitingToSync)}
        trailing={SIGNS[dose.status]}
        onPress={() => openMenu(dose)}
      />
      {isOpen && (
        <View className="pb-3">
          <ButtonRow>
            <Button
              size="small"
              variant={isDueNow(dose, now) ? 'primary' : 'secondary'}
              className="min-w-[45%] grow"
              label={words.markTaken}
              spokenLabel={words.markNamedTaken(dose.drugName, time)}
              onPress={() => take([dose])}
            />
            <Button
              size="small"
              variant="secondary"
              className="min-w-[45%] grow"
              label={copy.common.skip}
              spokenLabel={words.skipNamed(dose.drugName, time)}
              onPress={() => skip(dose)}
            />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}
