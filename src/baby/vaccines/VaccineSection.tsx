import { owedDoses, vaccineCard } from '@halewise/core/baby/vaccine-card';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/src/device/use-now';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { SectionLabel } from '@/src/ui/SectionLabel';
import type { BabyProps } from '../for-baby';
import { useBabyRecords } from '../select';
import { DoseRow } from './DoseRow';

const words = copy.baby.vaccines;
const OWED_SHOWN = 2;

/** The doses owed soonest, and the last one given. */
export function VaccineSection({ baby }: BabyProps): ReactNode {
  const today = useToday();
  const card = vaccineCard(baby.birthDate, useBabyRecords(baby.id), today);
  const lastGivenOn = card
    .flatMap(({ givenOn }) => givenOn ?? [])
    .sort()
    .at(-1);
  const lastGiven = card.filter(({ givenOn }) => givenOn === lastGivenOn).slice(0, 1);
  const openCard = (): void => router.push(`/babies/${baby.id}/vaccines`);
  return (
    <>
      <SectionLabel title={words.title} action={{ label: words.fullCard, onPress: openCard }} />
      <Rows>
        {[...owedDoses(card).slice(0, OWED_SHOWN), ...lastGiven].map((dose) => (
          <DoseRow key={dose.key} baby={baby} dose={dose} today={today} />
        ))}
      </Rows>
    </>
  );
}
