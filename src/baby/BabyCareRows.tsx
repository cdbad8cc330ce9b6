import { localDate } from '@halewise/core/time/calendar';
import { router } from 'expo-router';
import BabyIcon from 'lucide-react-native/icons/baby';
import FileText from 'lucide-react-native/icons/file-text';
import Siren from 'lucide-react-native/icons/siren';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { useNow } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatAge, formatClockTime, formatDate, joinDetails } from '@/src/i18n/format';
import { shareReport } from '@/src/report/share-report';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { useAction } from '@/src/ui/use-action';
import type { BabyProps } from './for-baby';
import { healthCard } from './health-card';
import { useBabyRecords } from './select';
import { formatTemperature } from './wording';

const words = copy.baby;

export function BabyCareRows({ baby }: BabyProps): ReactNode {
  const device = useDevice();
  const now = useNow();
  const records = useBabyRecords(baby.id);
  const latest = records.temperatures.at(-1);
  const share = useAction(() => shareReport(device, healthCard(baby, records, localDate(now))));
  return (
    <Rows>
      <Row
        icon={Thermometer}
        tone="rose"
        title={words.temperature.title}
        detail={
          latest ? joinDetails(formatTemperature(latest), formatAge(latest.takenAt, now)) : words.temperature.none
        }
        onPress={() => router.push(`/babies/${baby.id}/temperatures`)}
      />
      <Row icon={Siren} tone="danger" {...words.dangerSigns} onPress={() => router.push('/danger-signs?group=baby')} />
      <Row
        icon={FileText}
        tone="blue"
        title={words.report.share}
        detail={words.report.shareDetail}
        onPress={share.run}
      />
      <Row
        icon={BabyIcon}
        tone="rose"
        title={words.form.editTitle}
        detail={joinDetails(
          words.report.born(formatDate(baby.birthDate)),
          baby.birthTime && formatClockTime(baby.birthTime),
        )}
        onPress={() => router.push(`/babies/${baby.id}/edit`)}
      />
    </Rows>
  );
}
