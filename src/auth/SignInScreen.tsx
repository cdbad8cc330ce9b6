import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import { BackButton } from '@/src/ui/BackButton';
import { goBack } from '@/src/ui/go-back';
import { SheetPanel } from '@/src/ui/overlay/SheetPanel';
import { Text } from '@/src/ui/Text';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Sunrise } from './Sunrise';

export function SignInScreen(): ReactNode {
  const device = useDevice();
  const { top } = useSafeAreaInsets();
  const knownEmail = useAppSelector((state) => state.session.user?.email);
  const [email, setEmail] = useState(knownEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => (isCodeSent ? device.interceptBack(() => setIsCodeSent(false)) : undefined), [device, isCodeSent]);

  function showCodeStep(sentTo: string): void {
    setEmail(sentTo);
    setIsCodeSent(true);
  }

  return (
    <Sunrise sunAt={0.39}>
      <View className="absolute left-5 z-10" style={{ top: top + 16 }}>
        <BackButton onPress={isCodeSent ? () => setIsCodeSent(false) : goBack} />
      </View>
      <SheetPanel>
        <View className="gap-0.5">
          <Text variant="label" color="accent">
            {copy.auth.signIn}
          </Text>
          <Text role="heading" variant="title">
            {isCodeSent ? copy.auth.codeTitle : copy.auth.emailTitle}
          </Text>
        </View>
        {isCodeSent ? <CodeStep email={email} /> : <EmailStep email={email} onSent={showCodeStep} />}
      </SheetPanel>
    </Sunrise>
  );
}
