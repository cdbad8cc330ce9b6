import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { selectBirthRecords } from '@/src/alerts/maternal';
import { BabyRow } from '@/src/baby/BabyRow';
import { selectBabies } from '@/src/baby/select';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import { Rows } from '@/src/ui/Card';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { describeSpan } from '../details/pregnancy-facts';

const words = copy.pregnancy;

export function BabiesSection(): ReactNode {
  const babies = useAppSelector(selectBabies);
  if (babies.length === 0) return null;
  return (
    <>
      <SectionLabel title={words.babies} />
      <Rows>
        {babies.map((baby) => (
          <BabyRow key={baby.id} baby={baby} />
        ))}
      </Rows>
    </>
  );
}

export function EarlierPregnancies(): ReactNode {
  const earlier = useAppSelector(selectBirthRecords).pregnancies.filter(({ status }) => status !== 'active');
  if (earlier.length === 0) return null;
  return (
    <>
      <SectionLabel title={words.earlier.title} />
      <Rows>
        {earlier.reverse().map((pregnancy) => (
          <Row
            key={pregnancy.id}
            icon={Archive}
            tone="blue"
            title={describeSpan(pregnancy)}
            onPress={() => router.push(`/pregnancy/earlier/${pregnancy.id}`)}
          />
        ))}
      </Rows>
    </>
  );
}
