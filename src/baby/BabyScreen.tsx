import { growthHistory } from '@halewise/core/baby/growth-history';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useMemo, type ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { Rows } from '@/src/ui/Card';
import { Page } from '@/src/ui/page/Page';
import { RoundButton } from '@/src/ui/RoundButton';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { BabyCareRows } from './BabyCareRows';
import { forBaby, type BabyProps } from './for-baby';
import { GrowthSection } from './growth/GrowthSection';
import { MeasurementRow } from './growth/MeasurementRow';
import { useBabyRecords } from './select';
import { TemperatureAlert } from './temperature/TemperatureAlert';
import { VaccineSection } from './vaccines/VaccineSection';
import { describeAge } from './wording';

const words = copy.baby;
const MEASUREMENTS_SHOWN = 3;

function BabyOverview({ baby }: BabyProps): ReactNode {
  const { sync } = useServices();
  const today = useToday();
  const { growthEntries } = useBabyRecords(baby.id);
  const history = useMemo(() => growthHistory(baby, growthEntries), [baby, growthEntries]);
  const latest = history.slice(-MEASUREMENTS_SHOWN).reverse();
  const open = (screen: string): void => router.push(`/babies/${baby.id}/${screen}`);

  const actions = (
    <>
      <RoundButton icon={Thermometer} label={words.temperature.add} onPress={() => open('temperature')} />
      <RoundButton icon={Plus} label={words.growth.form.add} onPress={() => open('measurement')} />
    </>
  );
  return (
    <Page overline={describeAge(baby, today)} title={baby.shownName} actions={actions} onRefresh={sync.run}>
      <TemperatureAlert baby={baby} />
      <SyncNotice />
      <GrowthSection baby={baby} history={history} />
      <VaccineSection baby={baby} />
      {latest.length > 0 && (
        <>
          <SectionLabel
            title={words.growth.measurements}
            action={{ label: copy.common.seeAll, onPress: () => open('measurements') }}
          />
          <Rows>
            {latest.map((point) => (
              <MeasurementRow key={point.entryId ?? baby.id} baby={baby} point={point} />
            ))}
          </Rows>
        </>
      )}
      <SectionLabel title={words.care} />
      <BabyCareRows baby={baby} />
    </Page>
  );
}

export const BabyScreen = forBaby(BabyOverview);
