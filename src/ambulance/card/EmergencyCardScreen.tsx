import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PhoneEmergencyButton } from '@/src/emergency/PhoneEmergencyButton';
import { copy } from '@/src/i18n/copy';
import { SyncNotice } from '@/src/offline/SyncNotice';
import { useUser } from '@/src/store/hooks';
import { Rows } from '@/src/ui/Card';
import { Hint } from '@/src/ui/Hint';
import { Page } from '@/src/ui/page/Page';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { EmergencyCardView } from './EmergencyCardView';
import { useEmergencyCard } from './use-emergency-card';

const words = copy.ambulance.card;

export function EmergencyCardScreen(): ReactNode {
  const { name } = useUser();
  const card = useEmergencyCard();
  const contactTitle = card.contact ? copy.ambulance.contact.title : copy.ambulance.contact.add;

  return (
    <Page overline={name ?? undefined} title={words.title} footer={<PhoneEmergencyButton />}>
      <EmergencyCardView card={card} />
      <Hint>{words.hint}</Hint>
      <SectionLabel title={words.keepCurrent} />
      <SyncNotice />
      <Rows>
        <Row title={contactTitle} onPress={() => router.push('/emergency-card/contact')} />
        <Row title={words.editProfile} onPress={() => router.push('/health-profile')} />
        <Row title={words.editBloodGroup} onPress={() => router.push('/settings/profile')} />
      </Rows>
    </Page>
  );
}
