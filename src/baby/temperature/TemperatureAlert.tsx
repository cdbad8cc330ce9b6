import { openTemperatureAlert, temperatureLog, type BabyTemperature } from '@halewise/core/baby/temperature';
import { localDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { CriticalCard } from '@/src/emergency/CriticalCard';
import { copy } from '@/src/i18n/copy';
import { formatAge, joinDetails } from '@/src/i18n/format';
import { useAppSelector, useServices } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { useAction } from '@/src/ui/use-action';
import type { BabyProps } from '../for-baby';
import { selectBabies, useBabyRecords } from '../select';
import { describeAge, formatTemperature } from '../wording';

const words = copy.baby.temperature;

/** The red banner or critical card for a baby's temperature, while its alert stands. */
export function TemperatureAlert({ baby }: BabyProps): ReactNode {
  const { logs } = useServices();
  const now = useNow();
  const alert = openTemperatureAlert(baby, useBabyRecords(baby.id).temperatures, now);
  const acknowledge = useAction((seen: BabyTemperature) =>
    logs.save(temperatureLog, { ...seen, isAcknowledged: true }),
  );
  if (!alert) return null;

  const { level, direction, isYoungInfant } = alert.finding;
  const figure = formatTemperature(alert.reading);
  const actions = [
    { label: words.measureAgain, onPress: () => router.push(`/babies/${baby.id}/temperature`) },
    { label: copy.alerts.acknowledge, onPress: () => acknowledge.run(alert.reading) },
  ];
  if (level === 'warn') {
    const title = words.alertTitle(baby.shownName, copy.alerts.states.warn[direction], figure);
    return (
      <Banner
        tone="danger"
        title={title}
        message={words.warn[isYoungInfant ? 'youngInfant' : 'older']}
        actions={actions}
      />
    );
  }
  return (
    <CriticalCard
      isForSomeoneElse
      label={joinDetails(copy.alerts.critical, formatAge(alert.reading.takenAt, now))}
      figure={figure}
      headline={words.critical[direction](baby.shownName)}
      detail={words.whyCritical[isYoungInfant && direction === 'high' ? 'youngInfant' : direction]}
      reason={words.reason(describeAge(baby, localDate(now)), figure)}
      actions={actions}
    />
  );
}

export function TemperatureAlerts(): ReactNode {
  return useAppSelector(selectBabies).map((baby) => <TemperatureAlert key={baby.id} baby={baby} />);
}
