import { judgeTemperature, type BabyTemperature } from '@halewise/core/baby/temperature';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { FindingBadge } from '@/src/alerts/LevelBadge';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatMoment, joinDetails } from '@/src/i18n/format';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { Hint } from '@/src/ui/Hint';
import { ListPage } from '@/src/ui/page/ListPage';
import { Row } from '@/src/ui/Row';
import { forBaby, type BabyProps } from '../for-baby';
import { useBabyRecords } from '../select';
import { formatTemperature } from '../wording';
import { TemperatureAlert } from './TemperatureAlert';

const words = copy.baby.temperature;

function TemperatureRow({ baby, reading, now }: BabyProps & { reading: BabyTemperature; now: Date }): ReactNode {
  const isUnsent = useIsUnsent(reading.id);
  return (
    <Row
      title={formatTemperature(reading)}
      detail={joinDetails(formatMoment(reading.takenAt, now), isUnsent && copy.common.waitingToSync)}
      trailing={<FindingBadge finding={judgeTemperature(baby, reading)} />}
      onPress={() => router.push(`/babies/${baby.id}/temperature?entryId=${reading.id}`)}
    />
  );
}

function Temperatures({ baby }: BabyProps): ReactNode {
  const { sync } = useServices();
  const now = useNow();
  const { temperatures } = useBabyRecords(baby.id);
  return (
    <ListPage
      overline={baby.shownName}
      title={words.title}
      items={[...temperatures].reverse()}
      renderItem={(reading) => <TemperatureRow baby={baby} reading={reading} now={now} />}
      empty={<Empty icon={Thermometer} tone="rose" {...words.empty} />}
      below={<Hint>{words.trustYourself}</Hint>}
      onRefresh={sync.run}
      footer={<Button icon={Plus} label={words.add} onPress={() => router.push(`/babies/${baby.id}/temperature`)} />}
    >
      <TemperatureAlert baby={baby} />
      <SyncNotice />
    </ListPage>
  );
}

export const TemperaturesScreen = forBaby(Temperatures);
