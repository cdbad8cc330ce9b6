import { adherenceOf } from '@halewise/core/reminders/adherence';
import { phaseOf } from '@halewise/core/reminders/current-medicines';
import type { Reminder } from '@halewise/core/reminders/reminder';
import { doseInstant } from '@halewise/core/reminders/slots';
import { localDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { openDrug } from '@/src/drugs/chosen-drug';
import { ForYou } from '@/src/drugs/review/ForYou';
import { useMedicineCheck } from '@/src/drugs/review/use-medicine-check';
import { copy } from '@/src/i18n/copy';
import { formatMoment } from '@/src/i18n/format';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Card, Rows } from '@/src/ui/Card';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { Toggle } from '@/src/ui/Toggle';
import { useAction } from '@/src/ui/use-action';
import { AdherenceSummary } from '../AdherenceSummary';
import { ofReminder } from '../dose-logs';
import { reviseReminder } from '../revise-reminder';
import { StockRow } from '../stock/StockRow';
import { useNextRound, useRecentDoses } from '../use-doses';
import { useRoutedReminder } from '../use-routed-reminder';
import { describeCourse, describeSchedule } from '../wording';
import { Changes } from './Changes';

const words = copy.reminders.medicine;

function PauseSwitch({ reminder }: { reminder: Reminder }): ReactNode {
  const services = useServices();
  const pause = useAction((isPaused: boolean) =>
    reviseReminder(services, reminder, { ...reminder, active: !isPaused }),
  );
  const toggle = <Toggle label={words.pause} isOn={!reminder.active} onChange={pause.run} />;
  return (
    <Rows>
      <Row title={words.pause} detail={words.pauseDetail} control={toggle} />
    </Rows>
  );
}

function Medicine({ reminder }: { reminder: Reminder }): ReactNode {
  const { id, drugName, drugId, dose, dailyLimit } = reminder;
  const now = useNow();
  const today = localDate(now);
  const adherence = adherenceOf(ofReminder(useRecentDoses(), id));
  const next = useNextRound([reminder]);
  const phase = phaseOf(reminder, today);
  const check = useMedicineCheck({ key: id, name: drugName, drugId });
  const pageId = check.drug?.id ?? drugId;

  const edit = <Button label={words.edit} onPress={() => router.push(`/reminders/${id}/edit`)} />;
  return (
    <Page overline={words.phases[phase]} title={drugName} subtitle={dose} footer={edit}>
      {phase !== 'finished' && <ForYou check={check} />}
      {!dailyLimit && (
        <Card>
          <AdherenceSummary adherence={adherence} />
        </Card>
      )}
      <Rows>
        <Row icon={CalendarDays} tone="violet" title={describeSchedule(reminder)} detail={describeCourse(reminder)} />
        {next && (
          <Row icon={AlarmClock} tone="violet" title={words.nextDose} detail={formatMoment(doseInstant(next), now)} />
        )}
        {phase !== 'finished' && <StockRow reminderId={id} />}
        {pageId ? (
          <Row
            icon={BookOpen}
            tone="violet"
            title={words.readAbout}
            onPress={() => openDrug({ id: pageId, name: drugName })}
          />
        ) : null}
      </Rows>
      {phase !== 'finished' && <PauseSwitch reminder={reminder} />}
      <Changes reminder={reminder} />
    </Page>
  );
}

export function MedicineScreen(): ReactNode {
  const reminder = useRoutedReminder();
  return reminder ? <Medicine reminder={reminder} /> : <GonePage />;
}
