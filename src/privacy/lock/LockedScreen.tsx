import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useDevice } from '@/src/device/context';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Icon } from '@/src/ui/Icon';
import { PageFrame } from '@/src/ui/page/PageFrame';
import { Text } from '@/src/ui/Text';
import { useAction } from '@/src/ui/use-action';

const words = copy.privacy.lock.locked;

export function LockedScreen({ onUnlocked }: { onUnlocked(): void }): ReactNode {
  const device = useDevice();
  const unlock = useAction(async () => {
    // Only someone who knew the phone's passcode can have removed it, so a phone without one is let in.
    if ((await device.lock.checkOwner(words.prompt)) !== 'failed') onUnlocked();
  });

  const askAtOnce = useEffectEvent(() => {
    Keyboard.dismiss();
    unlock.run();
  });
  useEffect(() => askAtOnce(), []);
  // Android's back button would otherwise move the screens underneath.
  useEffect(() => device.interceptBack(() => undefined), [device]);

  const buttons = (
    <>
      <Button label={words.unlock} onPress={unlock.run} />
      <PhoneEmergencyButton />
    </>
  );

  return (
    <PageFrame footer={buttons}>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-8">
        <View className="mb-4 h-24 w-24 items-center justify-center rounded-full bg-accent-tint">
          <Icon icon={LockKeyhole} color="accent" size={40} />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {words.title}
        </Text>
        <Text className="text-center">{words.message}</Text>
      </ScrollView>
    </PageFrame>
  );
}
