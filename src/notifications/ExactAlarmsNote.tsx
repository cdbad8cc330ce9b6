import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';
import { Banner } from '@/src/ui/Banner';
import { useAction } from '@/src/ui/use-action';
import { useNoticePermission } from './use-notice-permission';

const words = copy.notifications.exactAlarms;
const exactAlarmsVisited = defineLocalValue('exactAlarmsVisited', z.boolean(), false);

/** expo-notifications cannot tell whether exact alarms are allowed, so this shows until the setting has been visited. */
export function ExactAlarmsNote(): ReactNode {
  const { openExactAlarmSetting } = useDevice().notifications;
  const permission = useNoticePermission();
  const [wasVisited, setWasVisited] = useLocalValue(exactAlarmsVisited);
  const visit = useAction(async () => {
    await openExactAlarmSetting?.();
    setWasVisited(true);
  });

  if (!openExactAlarmSetting || wasVisited || permission !== 'granted') return null;
  const actions = [{ label: words.allow, onPress: visit.run }];
  return <Banner tone="caution" icon={AlarmClock} title={words.title} message={words.message} actions={actions} />;
}
