import type { Reading } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { CriticalCard } from '@/src/emergency/CriticalCard';
import { copy } from '@/src/i18n/copy';
import { formatAge } from '@/src/i18n/format';
import { Banner } from '@/src/ui/Banner';
import { useAction } from '@/src/ui/use-action';
import { useWasMaternalAt } from './use-is-maternal';
import { useAcknowledge, useOpenAlerts } from './use-open-alerts';
import { alertMessage, alertTitle, describeReading } from './wording';

const openAdvice = (alert: Reading): void => router.push(`/readings/${alert.id}`);

function AlertSummary({ alert }: { alert: Reading }): ReactNode {
  const age = formatAge(alert.takenAt, useNow());
  const message = alertMessage(alert, useWasMaternalAt(alert));
  const acknowledge = useAction(useAcknowledge());
  const actions = [
    { label: copy.alerts.whatToDo, onPress: () => openAdvice(alert) },
    { label: copy.alerts.acknowledge, onPress: () => acknowledge.run(alert) },
  ];

  if (alert.alertLevel === 'critical' && !alert.isBackdated) {
    return (
      <CriticalCard
        label={copy.alerts.critical}
        age={age}
        headline={alertTitle(alert)}
        detail={message}
        reason={describeReading(alert)}
        actions={actions}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      title={alertTitle(alert)}
      age={copy.alerts.measured(age)}
      message={message}
      actions={actions}
    />
  );
}

/** The most pressing alert that still stands, then a line for each other vital that has one. */
export function OpenAlertBanner(): ReactNode {
  const now = useNow();
  const open = useOpenAlerts();
  const [first, ...others] = open.filter((alert) => alert === open.find(({ type }) => type === alert.type));
  if (!first) return null;
  return (
    <>
      <AlertSummary alert={first} />
      {others.map((alert) => (
        <Banner
          key={alert.id}
          tone="danger"
          title={alertTitle(alert)}
          age={copy.alerts.measured(formatAge(alert.takenAt, now))}
          message={copy.alerts.tapForAdvice}
          onPress={() => openAdvice(alert)}
        />
      ))}
    </>
  );
}
