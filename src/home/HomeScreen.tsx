import type { ReactNode } from 'react';
import { OpenAlertBanner } from '@/src/alerts/OpenAlertBanner';
import { OpenRequestCard } from '@/src/ambulance/OpenRequestCard';
import { api } from '@/src/api/api';
import { BabyCards } from '@/src/baby/BabyCards';
import { TemperatureAlerts } from '@/src/baby/temperature/TemperatureAlert';
import { NextAppointmentCard } from '@/src/care/NextAppointmentCard';
import { MedicineWarningBanner } from '@/src/drugs/review/MedicineWarningBanner';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { BleedingAlert } from '@/src/pregnancy/postnatal/BleedingAlert';
import { PregnancyCard } from '@/src/pregnancy/PregnancyCard';
import { TodaysDoses } from '@/src/reminders/TodaysDoses';
import { useServices } from '@/src/store/hooks';
import { PageBody } from '@/src/ui/page/Page';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { DriftNotices } from '@/src/vitals/DriftNotices';
import { CareTiles } from './CareTiles';
import { FirstSteps } from './FirstSteps';
import { HomeHeader } from './HomeHeader';

export function HomeScreen(): ReactNode {
  const { store, sync } = useServices();

  function refresh(): Promise<void> {
    // The cards own their queries, and all of them refetch on focus.
    store.dispatch(api.internalActions.onFocus());
    return sync.run();
  }

  return (
    <PageBody onRefresh={refresh}>
      <HomeHeader />
      <OpenRequestCard />
      <OpenAlertBanner />
      <BleedingAlert />
      <TemperatureAlerts />
      <MedicineWarningBanner />
      <DriftNotices />
      <SyncNotice />
      <PregnancyCard />
      <BabyCards />
      <TodaysDoses />
      <NextAppointmentCard />
      <FirstSteps />
      <SectionLabel title={copy.home.yourCare} />
      <CareTiles />
    </PageBody>
  );
}
