import type { AmbulanceRequest } from '@halewise/core/ambulance/request';
import { isAllowed, type JobStatus } from '@halewise/core/ambulance/status';
import { crewPositionOf, isStale, roughDrive, UPDATE_EVERY_MS } from '@halewise/core/ambulance/tracking';
import { SECOND_MS } from '@halewise/core/time/durations';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '@/src/device/context';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { useDial } from '@/src/emergency/use-dial';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { formatDistance } from '@/src/map/distance';
import { MapScreen } from '@/src/map/MapScreen';
import { Divider } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row } from '@/src/ui/Row';
import { Headline } from '../Headline';
import { formatPositionAge, PositionAge } from '../PositionAge';
import { useTripArea } from '../use-trip-area';
import { CancelButton } from './CancelButton';
import { StatusSteps } from './StatusSteps';

const words = copy.ambulance.tracking;

const AMBULANCE_MARKER = {
  id: 'crew',
  label: words.marker,
  face: Ambulance,
  isUrgent: true,
  glideSeconds: UPDATE_EVERY_MS / SECOND_MS,
};

interface CrewComingProps {
  request: AmbulanceRequest;
  status: JobStatus;
  now: Date;
  /** This phone is offline, or its last poll failed. */
  isCutOff: boolean;
}

export function CrewComing({ request, status, now, isCutOff }: CrewComingProps): ReactNode {
  const { id, unitName, crewPhone, hasCard } = request;
  const device = useDevice();
  const dial = useDial();
  const position = crewPositionOf(request);
  const focus = useTripArea(request, position);
  const isLost = isCutOff || !position || isStale(position, now);
  useEffect(() => device.vibrate('success'), [device, status]);

  function progress(): { title: string; detail: string } {
    if (status === 'on_scene') return { title: words.arrived, detail: words.openTheDoor };
    if (!position) return { title: words.lost, detail: words.noPosition };

    const { metres, minutes } = roughDrive(position, request);
    const away = copy.ambulance.away(formatDistance(metres));
    return isLost
      ? { title: words.lost, detail: joinDetails(words.lastPosition(formatPositionAge(position, now)), away) }
      : { title: words.eta(minutes), detail: joinDetails(away, words.rough) };
  }

  return (
    <MapScreen
      map={{ focus, me: request, markers: position ? [{ ...AMBULANCE_MARKER, point: position }] : [] }}
      header={position && <PositionAge position={position} now={now} isLost={isLost} />}
      footer={
        <>
          <PhoneEmergencyButton />
          {isAllowed('cancel', status) && <CancelButton id={id} />}
        </>
      }
    >
      <Headline overline={words.headlines[status]} {...progress()} />
      <StatusSteps status={status} />
      {status !== 'on_scene' && <Hint>{isLost ? words.doNotWait : words.keepOpen}</Hint>}
      <View className="-mb-1">
        <Divider />
        <Row
          icon={Ambulance}
          tone="danger"
          title={unitName ?? copy.ambulance.title}
          detail={hasCard ? words.theyHaveCard : words.theyHavePlace}
          control={crewPhone && <RoundButton icon={Phone} label={words.callCrew} onPress={() => dial(crewPhone)} />}
        />
      </View>
    </MapScreen>
  );
}
