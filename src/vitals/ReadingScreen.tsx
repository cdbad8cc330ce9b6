import { vitalLog, type Reading } from '@halewise/core/vitals/reading';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LevelBadge } from '@/src/alerts/LevelBadge';
import { formatValues } from '@/src/alerts/wording';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatMoment, joinDetails } from '@/src/i18n/format';
import { MissedDosesNote } from '@/src/reminders/MissedDosesNote';
import { useEntry, useIsUnsent } from '@/src/store/logs/hooks';
import { Button, ButtonRow } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { Figure } from '@/src/ui/Figure';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { useUntilDeleted } from '@/src/ui/use-until-deleted';
import { AlertAdvice } from './AlertAdvice';
import { FollowUp } from './follow-up/FollowUp';
import { GlucoseTargets } from './history/GlucoseTargets';
import { describeContext } from './reading-context';

const words = copy.vitals.reading;

function ReadingCard({ reading }: { reading: Reading }): ReactNode {
  const isUnsent = useIsUnsent(reading.id);
  const details = joinDetails(
    describeContext(reading),
    reading.isBackdated && words.enteredLater,
    isUnsent && copy.common.waitingToSync,
  );
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Figure value={formatValues(reading)} unit={reading.unit} />
        <LevelBadge reading={reading} />
      </View>
      {reading.note ? <Text color="ink">{reading.note}</Text> : null}
      {details ? <Text variant="caption">{details}</Text> : null}
    </Card>
  );
}

export function ReadingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reading = useUntilDeleted(useEntry(vitalLog, id));
  const now = useNow();
  if (!reading) return <GonePage />;

  const isAlert = reading.alertLevel !== 'none';
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        className="grow"
        label={isAlert ? words.fixTypo : copy.common.edit}
        onPress={() => router.push(`/readings/${id}/edit`)}
      />
      <Button
        variant="secondary"
        className="grow"
        label={words.measureAgain}
        onPress={() => router.replace(`/vitals/add?type=${reading.type}`)}
      />
    </ButtonRow>
  );
  return (
    <Page overline={formatMoment(reading.takenAt, now)} title={copy.vitals.names[reading.type]} footer={footer}>
      {isAlert && <AlertAdvice alert={reading} />}
      <MissedDosesNote reading={reading} />
      {isAlert && <FollowUp alert={reading} />}
      {isAlert && <SectionLabel title={words.details} />}
      <ReadingCard reading={reading} />
      <GlucoseTargets reading={reading} />
    </Page>
  );
}
