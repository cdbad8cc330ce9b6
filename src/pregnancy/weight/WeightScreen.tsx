import { startingBmi } from '@halewise/core/pregnancy/weight-gain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { formatIn, useAdultUnits } from '@/src/baby/units';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { Banner } from '@/src/ui/Banner';
import { Button } from '@/src/ui/Button';
import { Empty } from '@/src/ui/Empty';
import { ListPage } from '@/src/ui/page/ListPage';
import { Row } from '@/src/ui/Row';
import { forActivePregnancy, type PregnancyProps } from '../for-pregnancy';
import { usePregnancyRecords } from '../select';
import { GainCard } from './GainCard';
import { weighingsOf, type Weighing } from './weight-history';

const words = copy.pregnancy.weight;

function WeighingRow({ id, source, date, week, weightKg }: Weighing): ReactNode {
  const units = useAdultUnits();
  const isUnsent = useIsUnsent(id);
  return (
    <Row
      icon={source === 'visit' ? Stethoscope : Weight}
      title={formatIn(units.weight, weightKg)}
      detail={joinDetails(
        copy.pregnancy.week(Math.floor(week)),
        formatDate(date, 'dayMonth'),
        source === 'visit' && words.atVisit,
        isUnsent && copy.common.waitingToSync,
      )}
      onPress={() => router.push(`/pregnancy/${source}?entryId=${id}`)}
    />
  );
}

function WeightGain({ pregnancy }: PregnancyProps): ReactNode {
  const { sync } = useServices();
  const weighings = weighingsOf(pregnancy, usePregnancyRecords(pregnancy.id));
  const addStart = { label: words.needsStart.action, onPress: () => router.push('/pregnancy/details') };
  return (
    <ListPage
      overline={copy.pregnancy.title}
      title={words.title}
      items={[...weighings].reverse()}
      sectionOf={() => words.weights}
      renderItem={(weighing) => <WeighingRow {...weighing} />}
      empty={<Empty icon={Weight} tone="rose" {...words.empty} />}
      onRefresh={sync.run}
      footer={<Button icon={Plus} label={words.add} onPress={() => router.push('/pregnancy/weigh-in')} />}
    >
      <SyncNotice />
      {startingBmi(pregnancy) === null && <Banner tone="accent" {...words.needsStart} actions={[addStart]} />}
      <GainCard pregnancy={pregnancy} weighings={weighings} />
    </ListPage>
  );
}

export const WeightScreen = forActivePregnancy(WeightGain);
