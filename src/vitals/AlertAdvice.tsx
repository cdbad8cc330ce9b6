import { isRecent } from '@halewise/core/vitals/alerts';
import type { Reading } from '@halewise/core/vitals/reading';
import type { ReactNode } from 'react';
import { useWasMaternalAt } from '@/src/alerts/use-is-maternal';
import { useIsOpen } from '@/src/alerts/use-open-alerts';
import {
  adviceFor,
  alertMessage,
  alertTitle,
  describeReading,
  formatValues,
  formatWithUnit,
} from '@/src/alerts/wording';
import { useNow } from '@/src/device/use-now';
import { CriticalCard } from '@/src/emergency/CriticalCard';
import { copy } from '@/src/i18n/copy';
import { Monogram } from '@/src/ui/Avatar';
import { Banner } from '@/src/ui/Banner';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { PreEclampsiaQuestion } from './follow-up/PreEclampsiaQuestion';

/** The red banner or critical card for a reading outside its limits, and the steps to take. */
export function AlertAdvice({ alert }: { alert: Reading }): ReactNode {
  const isMaternal = useWasMaternalAt(alert);
  const isOpen = useIsOpen(alert);
  const now = useNow();
  if (!isOpen && !isRecent(alert, now)) {
    return <Banner tone="danger" title={alertTitle(alert, 'past')} message={copy.alerts.past} />;
  }

  const advice = adviceFor(alert, isMaternal);
  const banner = (
    <>
      <Banner tone="danger" title={alertTitle(alert)} message={alertMessage(alert, isMaternal)} />
      <PreEclampsiaQuestion alert={alert} />
    </>
  );
  if (alert.isBackdated) return banner;

  const isCritical = alert.alertLevel === 'critical';
  const steps = (isCritical && advice.criticalSteps) || advice.steps;
  const hasShortUnit = alert.type === 'spo2' || alert.type === 'temp';
  return (
    <>
      {isCritical ? (
        <CriticalCard
          label={copy.alerts.critical}
          figure={hasShortUnit ? formatWithUnit(alert) : formatValues(alert)}
          headline={advice.critical}
          detail={advice.why}
          reason={describeReading(alert)}
        />
      ) : (
        banner
      )}
      <SectionLabel title={isCritical ? copy.alerts.whileYouWait : copy.alerts.whatToDo} />
      <Rows>
        {steps.map(([title, detail], place) => (
          <Row key={title} leading={<Monogram text={String(place + 1)} />} title={title} detail={detail} />
        ))}
      </Rows>
    </>
  );
}
