import { closingInput, type StuckJob } from '@halewise/core/ambulance/stuck-job';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCloseStuckJobMutation } from '@/src/api/stuck-jobs';
import { useNow } from '@/src/device/use-now';
import { useDial } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { formatAge } from '@/src/i18n/format';
import { Button, ButtonRow } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { useAskText } from '@/src/ui/overlay/use-ask-text';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';

const words = copy.crew.stuck;

export function StuckJobCard({ job }: { job: StuckJob }): ReactNode {
  const { id, status, unitName, crewPhone, updatedAt, lastHeardAt } = job;
  const unit = unitName ?? words.formerCrew;
  const now = useNow();
  const dial = useDial();
  const askText = useAskText();
  const [closeJob] = useCloseStuckJobMutation();

  const close = (): Promise<boolean> =>
    askText({
      ...words.question,
      contract: closingInput.shape.reason,
      save: (reason) => closeJob({ id, reason }).unwrap(),
    });

  return (
    <Card>
      <View className="-my-3">
        <Row
          icon={Ambulance}
          tone="danger"
          title={unit}
          detail={words.changed(copy.ambulance.statuses[status], formatAge(updatedAt, now))}
        >
          <Text variant="label" color="caution">
            {words.lastHeard(formatAge(lastHeardAt, now))}
          </Text>
        </Row>
      </View>
      <ButtonRow>
        {crewPhone ? (
          <Button size="small" className="grow" icon={Phone} label={words.call} onPress={() => dial(crewPhone)} />
        ) : null}
        <Button
          variant="secondary"
          size="small"
          className="grow"
          label={words.close}
          spokenLabel={words.closeFor(unit)}
          onPress={close}
        />
      </ButtonRow>
    </Card>
  );
}
