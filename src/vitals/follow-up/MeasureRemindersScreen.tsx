import { measureReminderLog, type MeasureReminder } from '@halewise/core/vitals/measure-reminder';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { formatClockTime } from '@/src/i18n/format';
import { NoticesOffBanner } from '@/src/notifications/NoticesOffBanner';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { useServices } from '@/src/store/hooks';
import { useEntries } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { useSheet } from '@/src/ui/overlay/sheets';
import { ListPage } from '@/src/ui/page/ListPage';
import { Row } from '@/src/ui/Row';
import { VITAL_ICONS } from '../icons';
import { MeasureReminderForm } from './MeasureReminderForm';

const words = copy.vitals.reminders;

export function MeasureRemindersScreen(): ReactNode {
  const { sync } = useServices();
  const openSheet = useSheet();
  const reminders = [...useEntries(measureReminderLog)].sort((a, b) => a.time.localeCompare(b.time));

  function edit(reminder?: MeasureReminder): void {
    void openSheet<void>(reminder ? words.edit : words.add, (close) => (
      <MeasureReminderForm reminder={reminder} onDone={close} />
    ));
  }

  return (
    <ListPage
      overline={copy.vitals.title}
      title={words.title}
      items={reminders}
      renderItem={(reminder) => (
        <Row
          icon={VITAL_ICONS[reminder.type]}
          title={copy.vitals.names[reminder.type]}
          detail={words.everyDayAt(formatClockTime(reminder.time))}
          onPress={() => edit(reminder)}
        />
      )}
      empty={
        <WhenHistoryKnown>
          <Empty icon={AlarmClock} {...words.empty} />
        </WhenHistoryKnown>
      }
      footer={<Button icon={Plus} label={words.add} onPress={edit} />}
      onRefresh={sync.run}
    >
      <NoticesOffBanner />
    </ListPage>
  );
}
