import { bookedVisit } from '@halewise/core/pregnancy/contacts';
import { gestationalAge, LATE_FROM_WEEK, trimesterOf } from '@halewise/core/pregnancy/gestation';
import { router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { OpenAlertBanner } from '@/src/alerts/OpenAlertBanner';
import { useToday } from '@/src/device/use-now';
import { MedicineWarningBanner } from '@/src/drugs/review/MedicineWarningBanner';
import { copy } from '@/src/i18n/copy';
import { NoticesOffBanner } from '@/src/notifications/NoticesOffBanner';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { Grid } from '@/src/ui/Grid';
import { Page } from '@/src/ui/page/Page';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Tile } from '@/src/ui/Tile';
import type { PregnancyProps } from '../for-pregnancy';
import { usePregnancyRecords } from '../select';
import { LogVisitButton } from '../visits/LogVisitButton';
import { VisitFindings } from '../visits/VisitFindings';
import { NearbyVisits } from '../visits/VisitTimeline';
import { WeekNote } from '../weeks/WeekNote';
import { BabiesSection, EarlierPregnancies } from './FamilySections';
import { HubMenu } from './HubMenu';
import { ProgressCard } from './ProgressCard';
import { TrackingRows } from './TrackingRows';

const words = copy.pregnancy;

const MENU = [
  { value: '/pregnancy/details', icon: Pencil, label: words.form.edit, detail: words.form.editDetail },
  { value: '/pregnancy/birth', icon: Baby, label: words.birth.title },
  { value: '/babies/new', icon: Plus, label: words.addOlderChild },
  { value: '/pregnancy/end', icon: Leaf, label: words.end.title },
];

const RECORD_BIRTH = { label: words.birth.title, onPress: () => router.push('/pregnancy/birth') };

export function ExpectingHub({ pregnancy }: PregnancyProps): ReactNode {
  const { sync } = useServices();
  const today = useToday();
  const { weeks } = gestationalAge(pregnancy.dueDate, today);
  const isVisitBooked = bookedVisit(pregnancy, usePregnancyRecords(pregnancy.id).visits, today) !== null;
  return (
    <Page
      overline={words.trimesters[trimesterOf(weeks)]}
      title={words.title}
      actions={<HubMenu choices={MENU} />}
      onRefresh={sync.run}
      footer={<LogVisitButton />}
    >
      <OpenAlertBanner />
      <VisitFindings pregnancy={pregnancy} />
      {weeks >= LATE_FROM_WEEK && <Banner tone="caution" {...words.pastDue} actions={[RECORD_BIRTH]} />}
      <MedicineWarningBanner />
      <SyncNotice />
      <ProgressCard pregnancy={pregnancy} today={today} />
      <Grid columns={3}>
        <Tile
          icon={Footprints}
          tone="rose"
          label={words.movements.title}
          onPress={() => router.push('/pregnancy/movements')}
        />
        <Tile
          icon={Timer}
          tone="rose"
          label={words.contractions.title}
          onPress={() => router.push('/pregnancy/contractions')}
        />
        <Tile icon={Siren} tone="danger" label={words.signs.title} onPress={() => router.push('/danger-signs')} />
      </Grid>
      <NearbyVisits pregnancy={pregnancy} />
      {isVisitBooked && <NoticesOffBanner message={words.visits.noticesOff} />}
      <SectionLabel
        title={words.thisWeek}
        action={{ label: words.allWeeks, onPress: () => router.push('/pregnancy/weeks') }}
      />
      <WeekNote week={weeks} />
      <SectionLabel title={words.keepTrack} />
      <TrackingRows pregnancy={pregnancy} today={today} />
      <BabiesSection />
      <EarlierPregnancies />
    </Page>
  );
}
