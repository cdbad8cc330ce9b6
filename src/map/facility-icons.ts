import type { FacilityKind } from '@halewise/core/facilities/facility';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hospital from 'lucide-react-native/icons/hospital';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { Glyph } from '@/src/ui/Icon';

export const FACILITY_ICONS: Record<FacilityKind, Glyph> = {
  hospital: Hospital,
  clinic: Stethoscope,
  lab: FlaskConical,
};
