import { formatCoordinates } from '@halewise/core/geo/coordinates';
import type { Toilet } from '@halewise/core/toilets/toilet';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import ToiletIcon from 'lucide-react-native/icons/toilet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { PlacePicture } from '@/src/map/PinField';
import { Rows } from '@/src/ui/Card';
import { Grid } from '@/src/ui/Grid';
import { Icon, type Glyph } from '@/src/ui/Icon';
import { Row } from '@/src/ui/Row';
import { Text } from '@/src/ui/Text';
import { answerTo } from './wording';

const words = copy.toilets;

interface FactProps {
  icon: Glyph;
  label: string;
  answer: string | null;
  /** Whether the answer is the one that a visitor hopes for. */
  isWelcome: boolean | null;
}

function Fact({ icon, label, answer, isWelcome }: FactProps): ReactNode {
  const tone = isWelcome ? 'accent' : 'caution';
  const color = answer ? tone : 'caption';
  return (
    <View accessible className="grow justify-between gap-1 rounded-card border border-line bg-card px-3.5 py-3">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} color={color} size={16} />
        <Text variant="caption" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="strong" color={color}>
        {answer ?? words.unknown}
      </Text>
    </View>
  );
}

/** Where a toilet is and all that is known of it. */
export function ToiletFacts({ toilet }: { toilet: Toilet }): ReactNode {
  const { name, access, paid, accessible, babyChanging, hours, note } = toilet;
  return (
    <>
      <PlacePicture point={toilet} label={name} icon={ToiletIcon} />
      <Grid columns={2}>
        <Fact
          icon={DoorOpen}
          label={words.access.label}
          answer={access && words.access[access]}
          isWelcome={access === 'public'}
        />
        <Fact icon={Coins} label={words.paid.label} answer={answerTo('paid', toilet)} isWelcome={!paid} />
        <Fact
          icon={Accessibility}
          label={words.accessible.label}
          answer={answerTo('accessible', toilet)}
          isWelcome={accessible}
        />
        <Fact
          icon={Baby}
          label={words.babyChanging.label}
          answer={answerTo('babyChanging', toilet)}
          isWelcome={babyChanging}
        />
      </Grid>
      <Rows>
        <Row leading={<Icon icon={Clock} color="accent" />} title={words.hours} detail={hours || words.unknown} />
        {note ? <Row leading={<Icon icon={Info} color="accent" />} title={words.note} detail={note} /> : null}
        <Row
          leading={<Icon icon={MapPin} color="accent" />}
          title={words.coordinates}
          detail={formatCoordinates(toilet)}
        />
      </Rows>
    </>
  );
}
