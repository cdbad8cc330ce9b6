import { MINUTE_MS, SECOND_MS } from '@halewise/core/time/durations';
import { recheckAfterMs } from '@halewise/core/vitals/alerts';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useWasMaternalAt } from '@/src/alerts/use-is-maternal';
import { useAcknowledge, useIsOpen } from '@/src/alerts/use-open-alerts';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatCountdown } from '@/src/i18n/format';
import { useAskForNotices } from '@/src/notifications/use-notice-permission';
import { useLocalValue } from '@/src/store/hooks';
import { useMonths } from '@/src/store/logs/hooks';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { TextButton } from '@/src/ui/TextButton';
import { useAction } from '@/src/ui/use-action';
import { latestReading } from '../readings-by-type';
import { rechecks } from './recheck';

const words = copy.vitals.followUp;

function RecheckRow({ alert }: { alert: Reading }): ReactNode {
  const now = useNow(SECOND_MS).getTime();
  const askForNotices = useAskForNotices();
  const [timers, setTimers] = useLocalValue(rechecks);
  const waitMs = recheckAfterMs(alert, useWasMaternalAt(alert));
  const running = timers.find(({ readingId }) => readingId === alert.id);
  const others = timers.filter(({ type }) => type !== alert.type);

  const start = useAction(() => {
    setTimers([...others, { type: alert.type, readingId: alert.id, dueAt: new Date(now + waitMs).toISOString() }]);
    return askForNotices();
  });

  if (!running) {
    const title = words.remindIn(waitMs / MINUTE_MS);
    return <Row icon={Timer} title={title} detail={words.remindDetail} onPress={start.run} />;
  }
  const leftMs = Date.parse(running.dueAt) - now;
  if (leftMs <= 0) {
    const measure = (): void => router.replace(`/vitals/add?type=${alert.type}`);
    return <Row icon={Timer} tone="caution" title={words.measureNow} onPress={measure} />;
  }
  const cancel = <TextButton label={copy.common.cancel} onPress={() => setTimers(others)} />;
  return <Row icon={Timer} title={words.measureIn(formatCountdown(leftMs))} control={cancel} />;
}

/** What can be done about an alert that still stands: time the next reading, or close it. */
export function FollowUp({ alert }: { alert: Reading }): ReactNode {
  const isOpen = useIsOpen(alert);
  const isLatest = latestReading(useMonths(vitalLog), alert.type)?.id === alert.id;
  const acknowledge = useAction(useAcknowledge());
  if (!isOpen) return null;
  return (
    <Rows>
      {isLatest && !alert.isBackdated && <RecheckRow alert={alert} />}
      <Row
        icon={Check}
        title={copy.alerts.acknowledge}
        detail={words.acknowledgeDetail}
        onPress={() => acknowledge.run(alert)}
      />
    </Rows>
  );
}
