import type { VitalType } from '@halewise/core/vitals/measures';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import type { Glyph } from '@/src/ui/Icon';

export const VITAL_ICONS: Record<VitalType, Glyph> = {
  bp: Gauge,
  hr: HeartPulse,
  spo2: Droplets,
  temp: Thermometer,
  glucose: Droplet,
  resp: Wind,
};
