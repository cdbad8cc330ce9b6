import type { CrewJob } from '@halewise/core/ambulance/dispatch';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StatusSteps } from '@/src/ambulance/StatusSteps';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';

const words = copy.crew.job;

export function CurrentJobCard({ job }: { job: CrewJob }): ReactNode {
  return (
    <>
      <SectionLabel title={words.current} />
      <Card isUrgent>
        <Text variant="heading">{job.patientName ?? words.patient}</Text>
        <StatusSteps status={job.status} />
        <Button size="large" label={words.open} onPress={() => router.navigate('/crew/job')} />
      </Card>
    </>
  );
}
