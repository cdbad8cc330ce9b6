import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useDial, useEmergencyNumber } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Text } from '@/src/ui/Text';
import { useColors } from '@/src/ui/theme';
import { useSize } from '@/src/ui/use-size';
import { Sunrise } from './Sunrise';

const MARK = 'M3 2V24M23 2V24M3 14H8L11 8L15 19L18 13H23';
const SUN_CLEARANCE = 84;

export function WelcomeScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [words, onWordsLayout] = useSize();
  const { white } = useColors();
  const number = useEmergencyNumber();
  const dial = useDial();

  return (
    <Sunrise sunAt={Math.max(0.56, (words.height + SUN_CLEARANCE) / height)} hasPulse>
      <ScrollView bounces={false} contentContainerClassName="grow justify-between gap-8 px-5">
        <View className="gap-4" style={{ paddingTop: top + height * 0.05 }} onLayout={onWordsLayout}>
          <View className="mb-4 flex-row items-center gap-3">
            <Svg width={26} height={26}>
              <Path
                d={MARK}
                fill="none"
                stroke={white}
                strokeWidth={2.4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
            <Text variant="heading" color="white">
              {copy.common.appName}
            </Text>
          </View>
          <Text role="heading" variant="display" color="white">
            {copy.auth.headline}
          </Text>
          <Text color="mist" className="max-w-72">
            {copy.auth.promise}
          </Text>
        </View>
        <View className="gap-2" style={{ paddingBottom: bottom + 16 }}>
          <Button variant="onPicture" label={copy.auth.continueWithEmail} onPress={() => router.push('/sign-in')} />
          <Button
            variant="whiteQuiet"
            icon={Phone}
            label={copy.common.emergencyCall(number)}
            onPress={() => dial(number)}
          />
        </View>
      </ScrollView>
    </Sunrise>
  );
}
