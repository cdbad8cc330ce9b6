import { reminderLog } from '@halewise/core/reminders/reminder';
import { doseInstant } from '@halewise/core/reminders/slots';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatMoment } from '@/src/i18n/format';
import { useEntries } from '@/src/store/logs/hooks';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useNextRound } from '../use-doses';
import { namesOf } from '../wording';

const words = copy.reminders;

/** Says what comes next, so that a reminder saved after its time of day does not look lost. */
export function NothingToday({ now }: { now: Date }): ReactNode {
  const next = useNextRound(useEntries(reminderLog));
  if (!next) return <Hint>{words.calendar.nothingDue}</Hint>;
  return (
    <>
      <SectionLabel title={words.medicine.nextDose} />
      <Rows>
        <Row
          icon={AlarmClock}
          tone="violet"
          title={formatMoment(doseInstant(next), now)}
          detail={namesOf(next.doses).join(', ')}
        />
      </Rows>
    </>
  );
}
