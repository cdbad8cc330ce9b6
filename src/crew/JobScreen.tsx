import type { CrewJob, Position } from '@halewise/core/ambulance/dispatch';
import { isStale } from '@halewise/core/ambulance/tracking';
import { formatCoordinates } from '@halewise/core/geo/coordinates';
import { metresBetween } from '@halewise/core/geo/point';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Headline } from '@/src/ambulance/Headline';
import { patientMarker } from '@/src/ambulance/patient-marker';
import { PositionAge } from '@/src/ambulance/PositionAge';
import { useServerNow } from '@/src/ambulance/use-server-now';
import { useTripArea } from '@/src/ambulance/use-trip-area';
import { useKeepAwake } from '@/src/device/use-keep-awake';
import { copy } from '@/src/i18n/copy';
import { formatDistance } from '@/src/map/distance';
import { MapScreen } from '@/src/map/MapScreen';
import { PendingPage } from '@/src/ui/page/PendingPage';
import { Text } from '@/src/ui/Text';
import { JobButtons } from './JobButtons';
import { PatientCard } from './PatientCard';
import { useBoard } from './use-board';

const words = copy.crew.job;

function Job({ job, position, now }: { job: CrewJob; position: Position | null; now: Date }): ReactNode {
  const focus = useTripArea(job, position);
  const coordinates = formatCoordinates(job);
  const metresAway = position && metresBetween(position, job);
  const away = metresAway !== null && copy.ambulance.away(formatDistance(metresAway));

  return (
    <MapScreen
      map={{ focus, me: position, markers: [patientMarker(job, words.patient)] }}
      header={position && <PositionAge position={position} now={now} isLost={isStale(position, now)} />}
      footer={<JobButtons job={job} metresAway={metresAway} />}
    >
      <Headline
        overline={copy.ambulance.statuses[job.status]}
        title={job.patientName ?? words.patient}
        detail={away ? words.whereabouts(away, coordinates) : coordinates}
      />
      <Text color="ink">{job.note || copy.crew.offer.noNote}</Text>
      <PatientCard job={job} />
    </MapScreen>
  );
}

export function JobScreen(): ReactNode {
  const query = useBoard();
  const now = useServerNow(query);
  const board = query.data;
  const hasEnded = board?.job === null;
  useKeepAwake(!hasEnded);

  useEffect(() => {
    if (hasEnded) router.dismissTo('/crew');
  }, [hasEnded]);

  if (board?.job) return <Job job={board.job} position={board.position} now={now} />;
  return <PendingPage title={words.current} query={query} />;
}
