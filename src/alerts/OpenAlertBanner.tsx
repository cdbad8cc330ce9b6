import type { Reading } from '@halewise/core/vitals/reading';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { CriticalCard } from '@/src/emergency/CriticalCard';
import { copy } from '@/src/i18n/copy';
import { formatAge, joinDetails } from '@/src/i18n/format';
import { Banner } from '@/src/ui/Banner';
import { useAction } from '@/src/ui/use-action';
import { useWasMaternalAt } from './use-is-maternal';
import { useAcknowledge, useOpenAlerts } from './use-open-alerts';
import { alertMessage, alertTitle, describeReading } from './wording';

function AlertSummary({ alert }: { alert: Reading }): ReactNode {
  const age = formatAge(alert.takenAt, useNow());
  const message = alertMessage(alert, useWasMaternalAt(alert));
  const acknowledge = useAction(useAcknowledge());
  const actions = [
    { label: copy.alerts.whatToDo, onPress: () => router.push(`/readings/${alert.id}`) },
    { label: copy.alerts.acknowledge, onPress: () => acknowledge.run(alert) },
  ];

  if (alert.alertLevel === 'critical' && !alert.isBackdated) {
    const label = joinDetails(copy.alerts.critical, age);
    return (
      <CriticalCard
        label={label}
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
      message={`${copy.alerts.measured(age)} ${message}`}
      actions={actions}
    />
  );
}

/** The most pressing alert that still stands. It leads Home, Vitals and Pregnancy alike. */
export function OpenAlertBanner(): ReactNode {
  const [alert] = useOpenAlerts();
  return alert ? <AlertSummary alert={alert} /> : null;
}
