import type { ToiletFilter } from '@halewise/core/toilets/search';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Coins from 'lucide-react-native/icons/coins';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { Glyph } from '@/src/ui/Icon';

export const FILTER_ICONS: Record<ToiletFilter, Glyph> = {
  free: Coins,
  accessible: Accessibility,
  babyChanging: Baby,
  openToAll: DoorOpen,
};
