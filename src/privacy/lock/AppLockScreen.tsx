import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useLocalValue } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { Rows } from '@/src/ui/Card';
import { ChipCloud, ChoiceChips } from '@/src/ui/Chip';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Toggle } from '@/src/ui/Toggle';
import { useAction } from '@/src/ui/use-action';
import { GRACE_MINUTES, isLockOn, lockGraceMinutes } from './lock-settings';

const words = copy.privacy.lock;
const GRACES = GRACE_MINUTES.map((value) => ({ value, label: words.grace(value) }));

export function AppLockScreen(): ReactNode {
  const { lock } = useDevice();
  const [isOn, setIsOn] = useLocalValue(isLockOn);
  const [grace, setGrace] = useLocalValue(lockGraceMinutes);
  const [lacksPasscode, setLacksPasscode] = useState(false);

  const toggle = useAction(async (isWanted: boolean) => {
    const outcome = await lock.checkOwner(isWanted ? words.promptOn : words.promptOff);
    setLacksPasscode(outcome === 'no passcode');
    if (outcome !== 'failed') setIsOn(isWanted && outcome === 'passed');
  });

  return (
    <Page overline={copy.settings.title} title={words.title}>
      {lacksPasscode && <Banner tone="caution" {...words.noPasscode} />}
      <Rows>
        <Row
          icon={LockKeyhole}
          {...words.toggle}
          control={<Toggle label={words.toggle.title} isOn={isOn} onChange={toggle.run} />}
        />
      </Rows>
      {isOn && (
        <>
          <SectionLabel title={words.whenILeave} />
          <ChipCloud>
            <ChoiceChips options={GRACES} value={grace} onChange={setGrace} />
          </ChipCloud>
        </>
      )}
      <SectionLabel title={words.whileOn} />
      <Rows>
        <Row icon={Phone} tone="danger" {...words.emergency} />
        <Row icon={EyeOff} tone="blue" {...words.switcher} />
        <Row icon={BellRing} tone="violet" {...words.notices} onPress={() => router.push('/settings/notifications')} />
      </Rows>
    </Page>
  );
}
