import type { DispatchBoard } from '@halewise/core/ambulance/dispatch';
import { isStale } from '@halewise/core/ambulance/tracking';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { NoticesOffBanner } from '@/src/notifications/NoticesOffBanner';
import { Banner } from '@/src/ui/Banner';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { Toggle } from '@/src/ui/Toggle';
import { useAction } from '@/src/ui/use-action';
import { useDuty } from './use-duty';

const words = copy.crew.duty;

function describeSharing({ isOnDuty, job, position }: DispatchBoard, now: Date): string {
  if (!isOnDuty) return job ? words.untilJobEnds : words.notSharing;
  return position && !isStale(position, now) ? words.sharing : words.finding;
}

export function DutySwitch({ board, now }: { board: DispatchBoard; now: Date }): ReactNode {
  const { isOnDuty, position } = board;
  const { setOnDuty, isLocationRefused } = useDuty(board);
  const openSettings = { label: copy.common.openSettings, onPress: useAction(useDevice().openSystemSettings).run };

  return (
    <>
      <Rows>
        <Row
          icon={Radio}
          title={isOnDuty ? words.on : words.off}
          detail={describeSharing(board, now)}
          control={<Toggle label={words.on} isOn={isOnDuty} onChange={setOnDuty} />}
        />
      </Rows>
      {isLocationRefused ? (
        <Banner tone="danger" icon={MapPinOff} {...words.cannotShare} actions={[openSettings]} />
      ) : (
        position && isStale(position, now) && <Banner tone="caution" icon={MapPinOff} {...words.stale} />
      )}
      {isOnDuty && <NoticesOffBanner message={words.noticesOff} />}
    </>
  );
}
