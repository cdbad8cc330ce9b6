import { countMinutes, movementLog, worryIn, type MovementCount } from '@halewise/core/pregnancy/movements';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatMoment, joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Row } from '@/src/ui/Row';
import { DeleteButton } from '../DeleteButton';
import type { PregnancyProps } from '../for-pregnancy';

const words = copy.pregnancy.movements;

export function CountRow({ pregnancy, count, now }: PregnancyProps & { count: MovementCount; now: Date }): ReactNode {
  const isUnsent = useIsUnsent(count.id);
  const worry = worryIn(count, pregnancy.dueDate);
  const when = formatMoment(count.startedAt, now);
  return (
    <Row
      title={worry ? words.outcomes[worry] : words.result(count.movements, countMinutes(count))}
      titleColor={worry ? 'danger' : 'ink'}
      detail={joinDetails(when, isUnsent && copy.common.waitingToSync)}
      control={
        <DeleteButton log={movementLog} id={count.id} label={words.deleteOne(when)} question={words.deleteQuestion} />
      }
    />
  );
}
