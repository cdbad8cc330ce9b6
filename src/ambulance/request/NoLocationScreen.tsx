import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import type { MyPosition } from '@/src/map/use-my-position';
import { Button } from '@/src/ui/Button';
import { useAction } from '@/src/ui/use-action';
import { PhoneNowScreen } from '../PhoneNowScreen';

export function NoLocationScreen({ me, onChoosePlace }: { me: MyPosition; onChoosePlace(): void }): ReactNode {
  const openSettings = useAction(useDevice().openSystemSettings);
  const locate = useAction(me.locate);

  return (
    <PhoneNowScreen reason="noLocation">
      {me.status === 'denied' ? (
        <Button variant="whiteOutline" label={copy.ambulance.request.allowLocation} onPress={openSettings.run} />
      ) : (
        <Button variant="whiteOutline" label={copy.map.where.useLocation} onPress={locate.run} />
      )}
      <Button variant="whiteQuiet" size="small" label={copy.map.where.choose} onPress={onChoosePlace} />
    </PhoneNowScreen>
  );
}
