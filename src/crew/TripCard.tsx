import type { Point } from '@halewise/core/geo/point';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { patientMarker } from '@/src/ambulance/patient-marker';
import { useTripArea } from '@/src/ambulance/use-trip-area';
import { copy } from '@/src/i18n/copy';
import { MapView } from '@/src/map/MapView';

interface TripCardProps {
  patient: Point;
  me: Point | null;
  showsMap?: boolean;
  children: ReactNode;
}

/** A request or a job, under a map of the patient and the crew. */
export function TripCard({ patient, me, showsMap = true, children }: TripCardProps): ReactNode {
  const focus = useTripArea(patient, me);
  const marker = patientMarker(patient, copy.crew.job.patient);
  return (
    <View className="overflow-hidden rounded-card border border-danger bg-card">
      {showsMap && <MapView isStill focus={focus} me={me} markers={[marker]} className="aspect-[7/4]" />}
      <View className="gap-2.5 p-4">{children}</View>
    </View>
  );
}
