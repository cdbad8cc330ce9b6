import type { CrewJob } from '@halewise/core/ambulance/dispatch';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';

const words = copy.crew.job;

export function CurrentJobCard({ job }: { job: CrewJob }): ReactNode {
  return (
    <>
      <SectionLabel title={words.current} note={copy.ambulance.statuses[job.status]} />
      <Card isUrgent>
        <Text variant="heading">{job.patientName ?? words.patient}</Text>
        <Text>{job.note || copy.crew.offer.noNote}</Text>
        <Button size="large" label={words.open} onPress={() => router.navigate('/crew/job')} />
      </Card>
    </>
  );
}
