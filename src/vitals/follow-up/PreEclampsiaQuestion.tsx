import { isRaisedForPregnancy } from '@halewise/core/vitals/judge';
import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import type { ReactNode } from 'react';
import { judged } from '@/src/alerts/judged';
import { useWasMaternalAt } from '@/src/alerts/use-is-maternal';
import { useIsOpen } from '@/src/alerts/use-open-alerts';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { Button, ButtonRow } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { Text } from '@/src/ui/Text';
import { useAction } from '@/src/ui/use-action';

const words = copy.vitals.followUp;

/** Asked after a raised pressure in or soon after pregnancy. A yes makes the reading critical. */
export function PreEclampsiaQuestion({ alert }: { alert: Reading }): ReactNode {
  const { device, store, logs } = useServices();
  const isMaternal = useWasMaternalAt(alert);
  const isOpen = useIsOpen(alert);

  const answer = useAction((hasPreEclampsiaSigns: boolean) => {
    if (hasPreEclampsiaSigns) device.vibrate('alarm');
    const answered = judged(store.getState(), device.now(), { ...alert, hasPreEclampsiaSigns });
    // She has the signs now, however long ago the pressure was taken.
    return logs.save(vitalLog, { ...answered, isBackdated: alert.isBackdated && !hasPreEclampsiaSigns });
  });

  const isUnanswered = isOpen && alert.alertLevel === 'warn' && alert.hasPreEclampsiaSigns === undefined;
  if (!isMaternal || !isUnanswered || !isRaisedForPregnancy(alert)) return null;
  return (
    <Card isUrgent>
      <Text variant="heading">{words.signsQuestion}</Text>
      <Text className="-mt-2">{words.signs}</Text>
      <ButtonRow>
        <Button variant="critical" className="grow" label={words.hasSigns} onPress={() => answer.run(true)} />
        <Button variant="secondary" className="grow" label={words.hasNoSigns} onPress={() => answer.run(false)} />
      </ButtonRow>
    </Card>
  );
}
