import type { AmbulanceRequest } from '@halewise/core/ambulance/request';
import { areaAround } from '@halewise/core/geo/area';
import type { ReactNode } from 'react';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { formatCountdown } from '@/src/i18n/format';
import { MapScreen } from '@/src/map/MapScreen';
import { Divider } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Text } from '@/src/ui/Text';
import { Headline } from '../Headline';
import { CancelButton } from './CancelButton';
import { StatusSteps } from './StatusSteps';

const words = copy.ambulance.tracking;

export function WaitingForCrew({ request, now }: { request: AmbulanceRequest; now: Date }): ReactNode {
  const waited = formatCountdown(now.getTime() - Date.parse(request.createdAt));
  return (
    <MapScreen
      map={{ focus: areaAround(request), me: request }}
      footer={
        <>
          <PhoneEmergencyButton size="large" />
          <CancelButton id={request.id} />
        </>
      }
    >
      <Headline overline={words.sent} title={copy.ambulance.nobodyYet} detail={words.waiting(waited)} />
      <StatusSteps status="requested" />
      <Divider />
      <Text color="ink">{words.doNotWait}</Text>
      <Hint>{words.keepOpen}</Hint>
    </MapScreen>
  );
}
