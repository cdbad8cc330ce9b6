import { AREA_AUDIENCES, suits } from '@halewise/core/symptoms/audience';
import { bodyArea, type BodyArea } from '@halewise/core/symptoms/symptom';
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
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Grid } from '@/src/ui/Grid';
import type { Glyph } from '@/src/ui/Icon';
import { Tile } from '@/src/ui/Tile';
import type { Tone } from '@/src/ui/tokens';
import type { Person } from '../wording';

export type Area = BodyArea | 'emergency';

const LOOKS: Record<Area, { icon: Glyph; tone: Tone }> = {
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

export function AreaTiles({ person, onChoose }: { person: Person; onChoose(area: Area): void }): ReactNode {
  const areas: Area[] = ['emergency', ...bodyArea.options.filter((area) => suits(AREA_AUDIENCES[area] ?? {}, person))];
  return (
    <Grid columns={3}>
      {areas.map((area) => (
        <Tile key={area} {...LOOKS[area]} label={copy.symptoms.areas[area]} onPress={() => onChoose(area)} />
      ))}
    </Grid>
  );
}
