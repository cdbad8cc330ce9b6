import type { RecordAccess } from '@halewise/core/records/look-up';
import { localDate } from '@halewise/core/time/calendar';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useLookUpsInfiniteQuery } from '@/src/api/records';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { formatDay, formatTime, joinDetails } from '@/src/i18n/format';
import { Empty } from '@/src/ui/Empty';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { Row } from '@/src/ui/Row';

const words = copy.records.lookUps;
const LOOKS = {
  look_up: { icon: Eye, tone: 'blue' },
  failed_look_up: { icon: ShieldAlert, tone: 'caution' },
  download: { icon: Download, tone: 'accent' },
} as const;

function AccessRow({ kind, facilityName, recordTitle, at }: RecordAccess): ReactNode {
  return (
    <Row {...LOOKS[kind]} title={facilityName} detail={joinDetails(formatTime(at), words.kinds[kind], recordTitle)} />
  );
}

export function LookUpsScreen(): ReactNode {
  const query = useLookUpsInfiniteQuery();
  const today = useToday();
  return (
    <QueryListPage
      title={words.title}
      subtitle={words.lead}
      query={query}
      sectionOf={({ at }) => formatDay(localDate(new Date(at)), today)}
      renderItem={(access) => <AccessRow {...access} />}
      empty={<Empty {...LOOKS.look_up} {...words.empty} />}
    />
  );
}
