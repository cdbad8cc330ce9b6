import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { Button } from '@/src/ui/Button';
import { Icon } from '@/src/ui/Icon';
import { Text } from '@/src/ui/Text';
import { TextButton, type TextButtonProps } from '@/src/ui/TextButton';
import { useAnnouncement } from '@/src/ui/use-announcement';
import { ambulanceLink } from './ambulance-link';
import { PhoneEmergencyButton } from './PhoneEmergencyButton';

interface CriticalCardProps {
  /** One word for the kind of alarm, such as "Critical". */
  label: string;
  /** Shown but not announced, or a screen reader would repeat the alarm each minute. */
  age?: string;
  figure?: string;
  headline: string;
  detail?: string;
  /** Filled in as the ambulance request's note. */
  reason: string;
  /** The alarm is about a baby or another person, whom a crew must not treat by the owner's emergency card. */
  isForSomeoneElse?: boolean;
  actions?: TextButtonProps[];
}

/** The solid red card, with both ways to get help. */
export function CriticalCard(props: CriticalCardProps): ReactNode {
  const { label, age, figure, headline, detail, reason, isForSomeoneElse, actions } = props;
  useAnnouncement([label, figure, headline].filter(Boolean).join('. '));
  return (
    <View role="alert" className="gap-3 rounded-card bg-critical p-5">
      <View className="flex-row items-center gap-2">
        <Icon icon={OctagonAlert} color="white" />
        <Text variant="strong" color="white">
          {joinDetails(label, age)}
        </Text>
      </View>
      {figure ? (
        <Text variant="hero" color="white" className="-my-1">
          {figure}
        </Text>
      ) : null}
      <Text variant="heading" color="white">
        {headline}
      </Text>
      {detail ? <Text color="white">{detail}</Text> : null}
      <Button
        variant="onCritical"
        icon={Ambulance}
        label={copy.common.callAmbulance}
        onPress={() => router.push(ambulanceLink(reason, { sendsCard: !isForSomeoneElse }))}
      />
      <PhoneEmergencyButton variant="whiteOutline" />
      {actions && (
        <View className="mt-1 flex-row flex-wrap justify-center gap-6">
          {actions.map((action) => (
            <TextButton key={action.label} color="white" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
