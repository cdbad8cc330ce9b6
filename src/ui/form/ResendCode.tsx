import { SECOND_MS } from '@halewise/core/time/durations';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatCountdown } from '@/src/i18n/format';
import { useToast } from '../overlay/toast';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useAction } from '../use-action';

const WAIT_MS = 30 * SECOND_MS;

export function ResendCode({ send }: { send(): Promise<unknown> }): ReactNode {
  const now = useNow(SECOND_MS).getTime();
  const toast = useToast();
  const [sentAt, setSentAt] = useState(now);
  const waitMs = sentAt + WAIT_MS - now;
  const resend = useAction(async () => {
    await send();
    setSentAt(now);
    toast(copy.auth.resent);
  });

  return (
    <View className="min-h-11 items-center justify-center">
      {waitMs > 0 ? (
        <Text variant="caption" className="text-center">
          {copy.auth.resendIn(formatCountdown(waitMs))}
        </Text>
      ) : (
        <TextButton label={copy.auth.resend} onPress={resend.run} />
      )}
    </View>
  );
}
