import { router } from 'expo-router';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { joinDetails } from '@/src/i18n/format';
import { useAppSelector } from '@/src/store/hooks';
import { Row } from '@/src/ui/Row';
import { selectHealthProfile } from './health-profile';

const words = copy.drugs.profile;

export function HealthProfileRow(): ReactNode {
  const { allergies, conditions } = useAppSelector(selectHealthProfile);
  const names = [...allergies.map(({ name }) => name), ...conditions.map((key) => copy.drugs.conditions[key])];
  return (
    <Row
      icon={ShieldPlus}
      tone="rose"
      title={words.title}
      detail={joinDetails(...names) || words.noneRecorded}
      onPress={() => router.push('/health-profile')}
    />
  );
}
