import { firstName } from '@halewise/core/users/user';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { InboxButton } from '@/src/inbox/InboxButton';
import { useUser } from '@/src/store/hooks';
import { Avatar } from '@/src/ui/Avatar';
import { RoundButton } from '@/src/ui/RoundButton';
import { Text } from '@/src/ui/Text';
import { useIsLargeText } from '@/src/ui/use-is-large-text';

export function HomeHeader(): ReactNode {
  const { name } = useUser();
  const hour = useNow().getHours();
  const width = useIsLargeText() ? 'basis-full' : 'basis-48';
  return (
    <View className="flex-row flex-wrap-reverse items-end justify-end gap-1">
      <Text role="heading" variant="greeting" className={`max-w-full shrink grow ${width}`}>
        {copy.home.greeting(hour, firstName(name))}
      </Text>
      <View className="flex-row gap-2">
        <RoundButton icon={Plus} label={copy.vitals.addReading} onPress={() => router.push('/vitals/add')} />
        <InboxButton />
        <Pressable
          role="button"
          aria-label={copy.settings.title}
          onPress={() => router.push('/settings')}
          className="active:opacity-70"
        >
          <Avatar name={name} />
        </Pressable>
      </View>
    </View>
  );
}
