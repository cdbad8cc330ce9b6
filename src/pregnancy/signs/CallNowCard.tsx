import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { selectBirthRecords } from '@/src/alerts/maternal';
import { useDial } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Text } from '@/src/ui/Text';
import { useAnnouncement } from '@/src/ui/use-announcement';
import { EmergencyButtons, type HelpProps } from './EmergencyButtons';

const words = copy.pregnancy.signs;

/** For what starts with a call to her own midwife or doctor, with the emergency buttons behind it. */
export function CallNowCard({ why, ...help }: HelpProps & { why: string }): ReactNode {
  const carePhone = useAppSelector(selectBirthRecords).pregnancies.at(-1)?.carePhone;
  const dial = useDial();
  useAnnouncement(`${words.callNow}. ${why}`);
  return (
    <View role="alert" className="gap-3 rounded-card bg-danger-tint p-4">
      <Text variant="heading" color="danger">
        {words.callNow}
      </Text>
      <Text color="ink">{why}</Text>
      {carePhone ? (
        <Button variant="critical" icon={Phone} label={words.callUnit} onPress={() => dial(carePhone)} />
      ) : null}
      <Text variant="label" color="danger">
        {words.ifNoAnswer}
      </Text>
      <EmergencyButtons variant="secondary" {...help} />
    </View>
  );
}
