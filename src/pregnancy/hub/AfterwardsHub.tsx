import { isAfterRecentLoss } from '@halewise/core/pregnancy/maternity';
import { router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Leaf from 'lucide-react-native/icons/leaf';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { selectBirthRecords, selectIsMaternalOn, selectMaternityStatus } from '@/src/alerts/maternal';
import { OpenAlertBanner } from '@/src/alerts/OpenAlertBanner';
import { TemperatureAlerts } from '@/src/baby/temperature/TemperatureAlert';
import { useToday } from '@/src/device/use-now';
import { MedicineWarningBanner } from '@/src/drugs/review/MedicineWarningBanner';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { WhenHistoryKnown } from '@/src/offline/WhenHistoryKnown';
import { useAppSelector, useServices } from '@/src/store/hooks';
import { Rows } from '@/src/ui/Card';
import { Empty } from '@/src/ui/Empty';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { MoodRow } from '../mood/MoodRow';
import { BleedingAlert } from '../postnatal/BleedingAlert';
import { FeedingRow } from '../postnatal/FeedingRow';
import { PostnatalRow } from '../postnatal/PostnatalRow';
import { selectBirths } from '../select';
import { BabiesSection, EarlierPregnancies } from './FamilySections';
import { HubMenu } from './HubMenu';

const words = copy.pregnancy;

const MENU = [
  { value: '/pregnancy/details', icon: Sprout, label: words.form.start },
  { value: '/babies/new', icon: Plus, label: words.addBaby.title },
];

function Invitation(): ReactNode {
  const start = { label: words.form.start, onPress: () => router.push('/pregnancy/details') };
  return (
    <WhenHistoryKnown>
      <Empty icon={Sprout} tone="rose" {...words.empty} action={start} />
      <Rows>
        <Row icon={Baby} tone="rose" {...words.addBaby} onPress={() => router.push('/babies/new')} />
      </Rows>
    </WhenHistoryKnown>
  );
}

/** The hub while no pregnancy is being followed: before the first, after a birth, or after a loss. */
export function AfterwardsHub(): ReactNode {
  const { sync } = useServices();
  const today = useToday();
  const { pregnancies, babies } = useAppSelector(selectBirthRecords);
  const birth = useAppSelector(selectBirths).at(-1);
  const isNew = pregnancies.length === 0 && babies.length === 0;
  const isRecovering = useAppSelector((state) => selectIsMaternalOn(state, today));
  const { isBreastfeeding } = useAppSelector((state) => selectMaternityStatus(state, today));
  const isAfterLoss = isAfterRecentLoss(pregnancies, today);
  const hasBaby = babies.some(({ isQuiet }) => !isQuiet);
  const findSomeone = { variant: 'secondary', label: words.findSomeone, onPress: () => router.push('/care') } as const;

  return (
    <Page
      title={hasBaby && !isAfterLoss ? words.afterBirthTitle : words.title}
      actions={<HubMenu choices={MENU} />}
      onRefresh={sync.run}
    >
      <OpenAlertBanner />
      <BleedingAlert />
      <TemperatureAlerts />
      <MedicineWarningBanner />
      <SyncNotice />
      {isNew && <Invitation />}
      {isAfterLoss && <Empty icon={Leaf} {...words.end.after} action={findSomeone} />}
      <BabiesSection />
      <SectionLabel title={words.forYou} />
      <Rows>
        <Row
          icon={Siren}
          tone="danger"
          title={words.signs.title}
          detail={words.signs.hubDetail}
          onPress={() => router.push('/danger-signs')}
        />
        {birth && <PostnatalRow birth={birth} />}
        {!isNew && <MoodRow />}
        {((birth && hasBaby) || isBreastfeeding) && <FeedingRow />}
        {!isNew && !isRecovering && (
          <Row icon={Sprout} tone="rose" title={words.form.start} onPress={() => router.push('/pregnancy/details')} />
        )}
      </Rows>
      <EarlierPregnancies />
    </Page>
  );
}
