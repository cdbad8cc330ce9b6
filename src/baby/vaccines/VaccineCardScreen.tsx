import { owedDoses, vaccineCard } from '@halewise/core/baby/vaccine-card';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { NoticesOffBanner } from '@/src/notifications/NoticesOffBanner';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useServices } from '@/src/store/hooks';
import { Button } from '@/src/ui/Button';
import { Card } from '@/src/ui/Card';
import { Meter } from '@/src/ui/Meter';
import { Page } from '@/src/ui/page/Page';
import { Text } from '@/src/ui/Text';
import { forBaby, type BabyProps } from '../for-baby';
import { useBabyRecords } from '../select';
import { DoseGroup } from './DoseGroup';
import { groupOf } from './wording';

const words = copy.baby.vaccines;

function VaccineCard({ baby }: BabyProps): ReactNode {
  const { sync } = useServices();
  const today = useToday();
  const card = vaccineCard(baby.birthDate, useBabyRecords(baby.id), today);
  const given = card.filter(({ status }) => status === 'given').length;
  const wanted = given + owedDoses(card).length;

  return (
    <Page
      overline={baby.shownName}
      title={words.cardTitle}
      onRefresh={sync.run}
      footer={<Button icon={Plus} label={words.form.add} onPress={() => router.push(`/babies/${baby.id}/vaccine`)} />}
    >
      <SyncNotice />
      {!baby.isQuiet && <NoticesOffBanner message={words.noticesOff} />}
      <Card>
        <Text variant="heading">{words.progress(given, wanted)}</Text>
        <Meter label={words.progress(given, wanted)} progress={given / Math.max(1, wanted)} />
        <Text variant="caption">{words.scheduleNote}</Text>
      </Card>
      {[...new Set(card.map(groupOf))].map((title) => (
        <DoseGroup
          key={title}
          baby={baby}
          title={title}
          doses={card.filter((dose) => groupOf(dose) === title)}
          today={today}
        />
      ))}
    </Page>
  );
}

export const VaccineCardScreen = forBaby(VaccineCard);
