import type { BodyArea } from '@halewise/core/symptoms/symptom';
import Baby from 'lucide-react-native/icons/baby';
import Bandage from 'lucide-react-native/icons/bandage';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplet from 'lucide-react-native/icons/droplet';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mars from 'lucide-react-native/icons/mars';
import Siren from 'lucide-react-native/icons/siren';
import Smile from 'lucide-react-native/icons/smile';
import Soup from 'lucide-react-native/icons/soup';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Venus from 'lucide-react-native/icons/venus';
import type { Glyph } from '@/src/ui/Icon';
import type { Tone } from '@/src/ui/tokens';

export type Area = BodyArea | 'emergency';

export const AREA_LOOKS: Record<Area, { icon: Glyph; tone: Tone }> = {
  emergency: { icon: Siren, tone: 'danger' },
  general: { icon: Thermometer, tone: 'accent' },
  head: { icon: Brain, tone: 'accent' },
  eyes: { icon: Eye, tone: 'blue' },
  ears_nose: { icon: Ear, tone: 'blue' },
  mouth_throat: { icon: Smile, tone: 'blue' },
  chest: { icon: HeartPulse, tone: 'accent' },
  belly: { icon: Soup, tone: 'accent' },
  urine: { icon: Droplet, tone: 'accent' },
  limbs: { icon: Bone, tone: 'violet' },
  skin: { icon: Hand, tone: 'violet' },
  mind: { icon: CloudRain, tone: 'violet' },
  injury: { icon: Bandage, tone: 'caution' },
  women: { icon: Venus, tone: 'accent' },
  men: { icon: Mars, tone: 'accent' },
  pregnancy: { icon: Footprints, tone: 'rose' },
  baby: { icon: Baby, tone: 'rose' },
  background: { icon: ClipboardList, tone: 'blue' },
};
