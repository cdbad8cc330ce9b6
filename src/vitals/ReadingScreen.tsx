import { vitalLog } from '@halewise/core/vitals/reading';
import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatMoment } from '@/src/i18n/format';
import { MissedDosesNote } from '@/src/reminders/MissedDosesNote';
import { useEntry } from '@/src/store/logs/hooks';
import { Button, ButtonRow } from '@/src/ui/Button';
import { Rows } from '@/src/ui/Card';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useUntilDeleted } from '@/src/ui/use-until-deleted';
import { AlertAdvice } from './AlertAdvice';
import { FollowUp } from './follow-up/FollowUp';
import { GlucoseTargets } from './history/GlucoseTargets';
import { ReadingCard } from './ReadingCard';

const words = copy.vitals.reading;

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
      <Rows>
        <Row icon={ChartLine} {...words.history} onPress={() => router.dismissTo(`/vitals/history/${reading.type}`)} />
      </Rows>
    </Page>
  );
}
