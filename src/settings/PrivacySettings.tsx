import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { isLockOn } from '@/src/privacy/lock/lock-settings';
import { useLocalValue } from '@/src/store/hooks';
import { Rows } from '@/src/ui/Card';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { SettingLink } from './SettingRow';

const words = copy.privacy;

export function PrivacySettings({ isPatient }: { isPatient: boolean }): ReactNode {
  const [isLocking] = useLocalValue(isLockOn);

  return (
    <>
      <SectionLabel title={words.title} />
      <Rows>
        <SettingLink
          icon={Lock}
          title={words.lock.title}
          detail={isLocking ? words.lock.on : words.lock.off}
          to="/settings/app-lock"
        />
        <SettingLink icon={Smartphone} title={copy.settings.phones.title} to="/settings/phones" />
        {isPatient && <SettingLink icon={Eye} title={copy.records.lookUps.title} to="/look-ups" />}
        <SettingLink icon={Download} title={words.export.title} to="/settings/export" />
        <SettingLink icon={ShieldCheck} title={words.plainWords.title} to="/settings/privacy" />
      </Rows>
    </>
  );
}
