import type { Application } from '@halewise/core/accounts/application';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { copy } from '@/src/i18n/copy';
import { FACILITY_ICONS } from '@/src/map/facility-icons';
import type { Glyph } from '@/src/ui/Icon';
import type { Tone } from '@/src/ui/tokens';

export function lookOf(kind: Application['kind']): { icon: Glyph; tone: Tone } {
  return kind === 'crew' ? { icon: Ambulance, tone: 'danger' } : { icon: FACILITY_ICONS[kind], tone: 'blue' };
}

export function kindName(kind: Application['kind']): string {
  return kind === 'crew' ? copy.accounts.crew : copy.map.facility.kinds[kind];
}
