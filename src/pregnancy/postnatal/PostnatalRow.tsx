import { pendingContact, postnatalContacts } from '@halewise/core/pregnancy/contacts';
import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { Row } from '@/src/ui/Row';
import { describeProgress, describeWindow } from '../check-ups/wording';
import { useChecks } from '../select';
import type { BirthProps } from './for-birth';

const words = copy.pregnancy.postnatal;

export function PostnatalRow({ birth }: BirthProps): ReactNode {
  const today = useToday();
  const contacts = postnatalContacts(birth.date, useChecks(birth.id), today);
  const pending = pendingContact(contacts);
  const next =
    pending && (pending.status === 'overdue' ? words.oneOverdue : words.nextOne(describeWindow(pending, today)));
  return (
    <Row
      icon={Stethoscope}
      title={words.title}
      detail={joinDetails(describeProgress(contacts), next)}
      onPress={() => router.push(`/pregnancy/postnatal?birthId=${birth.id}`)}
    />
  );
}
