import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Toilet from 'lucide-react-native/icons/toilet';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Grid } from '@/src/ui/Grid';
import { Tile } from '@/src/ui/Tile';

const { tiles } = copy.home;

const TILES = [
  { label: tiles.records, icon: FileText, tone: 'blue', href: '/records' },
  { label: tiles.vitals, icon: Activity, tone: 'accent', href: '/vitals' },
  { label: tiles.pregnancy, icon: Baby, tone: 'rose', href: '/pregnancy' },
  { label: tiles.symptoms, icon: Stethoscope, tone: 'accent', href: '/symptoms' },
  { label: tiles.care, icon: Hospital, tone: 'blue', href: '/care' },
  { label: tiles.ambulance, icon: Ambulance, tone: 'danger', href: '/ambulance' },
  { label: tiles.toilets, icon: Toilet, tone: 'blue', href: '/toilets' },
  { label: tiles.drugs, icon: BookOpen, tone: 'violet', href: '/drugs' },
  { label: tiles.reminders, icon: AlarmClock, tone: 'violet', href: '/medicines' },
] as const;

export function CareTiles(): ReactNode {
  return (
    <Grid columns={3}>
      {TILES.map(({ href, ...tile }) => (
        <Tile key={href} {...tile} onPress={() => router.navigate(href)} />
      ))}
    </Grid>
  );
}
