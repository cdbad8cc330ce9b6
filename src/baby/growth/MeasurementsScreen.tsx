import { growthHistory } from '@halewise/core/baby/growth-history';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { ListPage } from '@/src/ui/page/ListPage';
import { forBaby, type BabyProps } from '../for-baby';
import { useBabyRecords } from '../select';
import { MeasurementRow } from './MeasurementRow';

const words = copy.baby.growth;

function Measurements({ baby }: BabyProps): ReactNode {
  const { sync } = useServices();
  const history = growthHistory(baby, useBabyRecords(baby.id).growthEntries);
  return (
    <ListPage
      overline={baby.shownName}
      title={words.measurements}
      items={history.map((point) => ({ id: point.entryId ?? baby.id, point })).reverse()}
      renderItem={({ point }) => <MeasurementRow baby={baby} point={point} />}
      empty={<Empty icon={Ruler} tone="rose" {...words.empty} />}
      onRefresh={sync.run}
      footer={
        <Button icon={Plus} label={words.form.add} onPress={() => router.push(`/babies/${baby.id}/measurement`)} />
      }
    />
  );
}

export const MeasurementsScreen = forBaby(Measurements);
