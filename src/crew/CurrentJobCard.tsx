import type { CrewJob } from '@halewise/core/ambulance/dispatch';
import type { Point } from '@halewise/core/geo/point';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { TripCard } from './TripCard';

const words = copy.crew.job;

export function CurrentJobCard({ job, me }: { job: CrewJob; me: Point | null }): ReactNode {
  return (
    <>
      <SectionLabel title={words.current} note={copy.ambulance.statuses[job.status]} />
      <TripCard patient={job} me={me}>
        <Text variant="heading">{job.patientName ?? words.patient}</Text>
        <Text>{job.note || copy.crew.offer.noNote}</Text>
        <Button size="large" label={words.open} onPress={() => router.navigate('/crew/job')} />
      </TripCard>
    </>
  );
}
