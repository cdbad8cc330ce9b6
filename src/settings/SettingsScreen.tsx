import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useAppSelector, useLocalValue, useServices, useUser } from '@/src/store/hooks';
import { appearanceChoice, useUnits } from '@/src/store/preferences';
import { Avatar } from '@/src/ui/Avatar';
import { Rows } from '@/src/ui/Card';
import { optionsOf } from '@/src/ui/option';
import { useChoose } from '@/src/ui/overlay/use-choose';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { useAction } from '@/src/ui/use-action';
import { SettingRow } from './SettingRow';

const words = copy.settings;
const APPEARANCES = optionsOf(['system', 'light', 'dark'], words.appearances);

export function SettingsScreen(): ReactNode {
  const user = useUser();
  const { session } = useServices();
  const choose = useChoose();
  const confirm = useConfirm();
  const [units] = useUnits();
  const [appearance, setAppearance] = useLocalValue(appearanceChoice);
  const unsent = useAppSelector((state) => state.outbox.items.length);
  const isPatient = user.role === 'patient';

  async function chooseAppearance(): Promise<void> {
    setAppearance((await choose(words.appearance, APPEARANCES, appearance)) ?? appearance);
  }

  const signOut = useAction(async () => {
    if (await confirm(words.signOutQuestion(unsent))) await session.signOut();
  });

  return (
    <Page title={words.title}>
      <Rows>
        <Row
          leading={<Avatar name={user.name} />}
          title={user.name ?? ''}
          detail={user.email}
          onPress={() => router.push('/settings/profile')}
        />
      </Rows>
      <SectionLabel title={words.thisPhone} />
      <Rows>
        {isPatient && (
          <SettingRow
            icon={Ruler}
            title={words.units.title}
            detail={Object.values(units).join(', ')}
            onPress={() => router.push('/settings/units')}
          />
        )}
        <SettingRow
          icon={SunMoon}
          title={words.appearance}
          detail={words.appearances[appearance]}
          onPress={chooseAppearance}
        />
        {isPatient && (
          <SettingRow
            icon={CloudUpload}
            title={copy.offline.title}
            detail={copy.offline.summary(unsent)}
            onPress={() => router.push('/unsent')}
          />
        )}
      </Rows>
      <Rows>
        <SettingRow icon={LogOut} title={words.signOut} onPress={signOut.run} />
      </Rows>
    </Page>
  );
}
