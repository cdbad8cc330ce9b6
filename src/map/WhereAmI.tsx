import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { Icon } from '@/src/ui/Icon';
import { Skeleton } from '@/src/ui/Skeleton';
import { Text } from '@/src/ui/Text';
import { TextButton } from '@/src/ui/TextButton';
import { useAction } from '@/src/ui/use-action';
import type { MyPlace } from './use-my-place';

const words = copy.map.where;

interface WhereAmIProps {
  me: MyPlace;
  /** Why this screen wants the location. It is shown before the system asks. */
  reason: string;
}

/** Asks for the location or a place, or names the chosen place. It shows nothing once the phone knows where it is. */
export function WhereAmI({ me, reason }: WhereAmIProps): ReactNode {
  const locate = useAction(me.locate);
  const choose = useAction(me.choose);
  const openSettings = useAction(useDevice().openSystemSettings);

  if (me.status === 'found') return null;
  if (me.status === 'finding') {
    return (
      <>
        <Text variant="caption">{words.finding}</Text>
        <Skeleton />
      </>
    );
  }

  if (me.place) {
    return (
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-6 py-1.5">
        <View className="shrink grow flex-row items-center gap-1.5">
          <Icon icon={MapPin} color="caption" size={15} />
          <Text variant="caption" className="shrink">
            {me.place.name ? words.near(me.place.name) : words.nearChosen}
          </Text>
        </View>
        {me.status === 'undetermined' && <TextButton label={words.useLocation} onPress={locate.run} />}
        <TextButton label={words.change} spokenLabel={words.changePlace} onPress={choose.run} />
      </View>
    );
  }

  const isUnasked = me.status === 'undetermined';
  return (
    <>
      <Empty
        icon={MapPin}
        tone="blue"
        title={words.title}
        message={me.status === 'undetermined' ? reason : words[me.status]}
      />
      {isUnasked && <Button icon={LocateFixed} label={words.useLocation} onPress={locate.run} />}
      <Button variant={isUnasked ? 'secondary' : 'primary'} label={words.choose} onPress={choose.run} />
      {me.status === 'denied' && <Button variant="quiet" label={copy.common.openSettings} onPress={openSettings.run} />}
      {me.status === 'lost' && <Button variant="quiet" label={copy.common.tryAgain} onPress={locate.run} />}
    </>
  );
}
