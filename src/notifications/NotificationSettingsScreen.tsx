import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useLocalValue, useUser } from '@/src/store/hooks';
import { discreetNotices } from '@/src/store/preferences';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Toggle } from '@/src/ui/Toggle';
import { useAction } from '@/src/ui/use-action';
import { NoticesOffBanner } from './NoticesOffBanner';
import { useNoticePermission } from './use-notice-permission';

const words = copy.notifications;

function LockScreenSetting(): ReactNode {
  const [isDiscreet, setIsDiscreet] = useLocalValue(discreetNotices);
  const { title, hide, detail, example, open, discreet } = words.lockScreen;
  const sample = isDiscreet ? discreet : open;
  return (
    <>
      <SectionLabel title={title} />
      <Rows>
        <Row
          title={hide}
          detail={detail}
          control={<Toggle label={hide} isOn={isDiscreet} onChange={setIsDiscreet} />}
        />
      </Rows>
      <SectionLabel title={example} />
      <Rows>
        <Row icon={BellRing} tone="violet" title={sample.title} detail={sample.body} />
      </Rows>
      <Hint>{words.madeHere}</Hint>
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { notifications, openSystemSettings } = useDevice();
  const { openExactAlarmSetting } = notifications;
  const { role } = useUser();
  const permission = useNoticePermission();
  const open = useAction((setting: () => Promise<void>) => setting());

  return (
    <Page overline={copy.settings.title} title={words.title}>
      <NoticesOffBanner />
      {permission === 'granted' && (
        <Rows>
          <Row icon={Bell} {...words.on} onPress={() => open.run(openSystemSettings)} />
          {openExactAlarmSetting && (
            <Row
              icon={AlarmClock}
              title={words.exactAlarms.setting}
              detail={words.exactAlarms.settingDetail}
              onPress={() => open.run(openExactAlarmSetting)}
            />
          )}
        </Rows>
      )}
      {role === 'patient' && <LockScreenSetting />}
    </Page>
  );
}
