import type { Point } from '@halewise/core/geo/point';
import User from 'lucide-react-native/icons/user';
import type { MapMarker } from '@/src/map/markers';

export function patientMarker(point: Point, label: string): MapMarker {
  return { id: 'patient', point, label, face: User, isUrgent: true };
}
