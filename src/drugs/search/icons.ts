import type { Category, Route } from '@halewise/core/drugs/medicine';
import Bandage from 'lucide-react-native/icons/bandage';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import Bug from 'lucide-react-native/icons/bug';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Flower from 'lucide-react-native/icons/flower';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Leaf from 'lucide-react-native/icons/leaf';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Ribbon from 'lucide-react-native/icons/ribbon';
import Shield from 'lucide-react-native/icons/shield';
import Soup from 'lucide-react-native/icons/soup';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sun from 'lucide-react-native/icons/sun';
import Syringe from 'lucide-react-native/icons/syringe';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Venus from 'lucide-react-native/icons/venus';
import Wind from 'lucide-react-native/icons/wind';
import type { Glyph } from '@/src/ui/Icon';
import type { Tone } from '@/src/ui/tokens';

export const ROUTE_ICONS: Record<Route, Glyph> = {
  oral: Pill,
  injection: Syringe,
  inhaled: Wind,
  nasal: SprayCan,
  transdermal: Bandage,
  topical: Hand,
  ophthalmic: Eye,
  otic: Ear,
  vaginal: PillBottle,
  rectal: PillBottle,
  implant: Syringe,
  other: PillBottle,
};

export const CATEGORY_LOOKS: Record<Category, { icon: Glyph; tone: Tone }> = {
  pain: { icon: Thermometer, tone: 'caution' },
  heart: { icon: HeartPulse, tone: 'danger' },
  blood: { icon: Droplet, tone: 'rose' },
  diabetes: { icon: Syringe, tone: 'violet' },
  infections: { icon: Bug, tone: 'accent' },
  breathing: { icon: Wind, tone: 'blue' },
  allergy_and_colds: { icon: Flower, tone: 'rose' },
  stomach: { icon: Soup, tone: 'caution' },
  mental_health: { icon: Sun, tone: 'accent' },
  nerves: { icon: Brain, tone: 'violet' },
  hormones: { icon: FlaskConical, tone: 'blue' },
  womens_health: { icon: Venus, tone: 'rose' },
  urinary: { icon: Droplets, tone: 'blue' },
  bones_and_joints: { icon: Bone, tone: 'caution' },
  immune_system: { icon: Shield, tone: 'accent' },
  cancer: { icon: Ribbon, tone: 'violet' },
  skin: { icon: Hand, tone: 'rose' },
  eyes_and_ears: { icon: Eye, tone: 'blue' },
  supplements: { icon: Leaf, tone: 'accent' },
};
