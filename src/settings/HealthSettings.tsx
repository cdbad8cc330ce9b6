import { formatPatientCode } from '@halewise/core/users/patient-code';
import IdCard from 'lucide-react-native/icons/id-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useUser } from '@/src/store/hooks';
import { useUnits } from '@/src/store/preferences';
import { Rows } from '@/src/ui/Card';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useThresholdsSummary } from '@/src/vitals/thresholds/summary';
import { SettingLink } from './SettingRow';

export function HealthSettings(): ReactNode {
  const code = formatPatientCode(useUser().patientCode);
  const thresholds = useThresholdsSummary();
  const [units] = useUnits();

  return (
    <>
      <SectionLabel title={copy.settings.health} />
      <Rows>
        <SettingLink icon={QrCode} title={copy.records.code.title} detail={code} to="/patient-code" />
        <SettingLink
          icon={SlidersHorizontal}
          title={copy.vitals.thresholds.title}
          detail={thresholds}
          to="/thresholds"
        />
        <SettingLink
          icon={Ruler}
          title={copy.settings.units.title}
          detail={Object.values(units).join(', ')}
          to="/settings/units"
        />
        <SettingLink icon={ShieldPlus} title={copy.drugs.profile.title} to="/health-profile" />
        <SettingLink icon={IdCard} title={copy.ambulance.card.title} to="/emergency-card" />
      </Rows>
    </>
  );
}
