import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useAppSelector, useLocalValue } from '@/src/store/hooks';
import { appearanceChoice } from '@/src/store/preferences';
import { Rows } from '@/src/ui/Card';
import { optionsOf } from '@/src/ui/option';
import { useChoose } from '@/src/ui/overlay/use-choose';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { SettingLink, SettingRow } from './SettingRow';

const words = copy.settings;
const APPEARANCES = optionsOf(['system', 'light', 'dark'], words.appearances);

export function PhoneSettings({ isPatient }: { isPatient: boolean }): ReactNode {
  const choose = useChoose();
  const [appearance, setAppearance] = useLocalValue(appearanceChoice);
  const unsent = useAppSelector((state) => state.outbox.items.length);

  async function chooseAppearance(): Promise<void> {
    setAppearance((await choose(words.appearance, APPEARANCES, appearance)) ?? appearance);
  }

  return (
    <>
      <SectionLabel title={words.thisPhone} />
      <Rows>
        <SettingLink icon={Bell} title={copy.notifications.title} to="/settings/notifications" />
        <SettingRow
          icon={SunMoon}
          title={words.appearance}
          detail={words.appearances[appearance]}
          onPress={chooseAppearance}
        />
        {isPatient && (
          <SettingLink
            icon={CloudUpload}
            title={copy.offline.title}
            detail={copy.offline.summary(unsent)}
            to="/unsent"
          />
        )}
      </Rows>
    </>
  );
}
