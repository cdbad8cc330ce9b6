import { formatCoordinates } from '@halewise/core/geo/coordinates';
import type { Point } from '@halewise/core/geo/point';
import { StatusBar } from 'expo-status-bar';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '@/src/device/context';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { useEmergencyNumber } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { BackButton } from '@/src/ui/BackButton';
import { Icon } from '@/src/ui/Icon';
import { Text } from '@/src/ui/Text';
import { useAnnouncement } from '@/src/ui/use-announcement';

const words = copy.ambulance.phoneNow;

interface PhoneNowScreenProps {
  reason: keyof typeof words.reasons;
  detail?: string;
  point?: Point | null;
  /** What else can be done, as white buttons. */
  children?: ReactNode;
}

/** The emergency number, over the whole screen. */
export function PhoneNowScreen({ reason, detail, point, children }: PhoneNowScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const device = useDevice();
  const phoneNow = words.title(useEmergencyNumber());
  const { title, message } = words.reasons[reason];
  useAnnouncement([title, phoneNow, message].join('. '));
  useEffect(() => device.vibrate('alarm'), [device, reason]);

  return (
    <View className="flex-1 bg-critical" style={{ paddingTop: top, paddingBottom: bottom + 12 }}>
      <StatusBar style="light" />
      <ScrollView contentContainerClassName="grow px-5 pt-4">
        <BackButton />
        <View role="alert" className="grow justify-center gap-3 py-4">
          <View className="flex-row items-center gap-2">
            <Icon icon={OctagonAlert} color="white" />
            <Text variant="strong" color="white" className="shrink">
              {title}
            </Text>
          </View>
          <Text role="heading" variant="display" color="white">
            {phoneNow}
          </Text>
          <Text variant="heading" color="white">
            {message}
          </Text>
          {detail ? <Text color="white">{detail}</Text> : null}
          {point && (
            <View className="mt-2">
              <Text variant="caption" color="white">
                {words.position}
              </Text>
              <Text variant="strong" color="white" selectable>
                {formatCoordinates(point)}
              </Text>
            </View>
          )}
        </View>
      </ScrollView>
      <View className="gap-2 px-5 pt-2">
        <PhoneEmergencyButton variant="onCritical" size="large" />
        {children}
      </View>
    </View>
  );
}
