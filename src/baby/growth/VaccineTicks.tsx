import { isSameVaccine, owedDoses, vaccineCard } from '@halewise/core/baby/vaccine-card';
import { addDays } from '@halewise/core/time/calendar';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { Rows } from '@/src/ui/Card';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { TickRow } from '@/src/ui/Tick';
import type { BabyProps } from '../for-baby';
import { useBabyRecords } from '../select';
import { doseName } from '../vaccines/wording';
import type { CheckedMeasurement, TypedMeasurement } from './measurement-form';

const OFFERED_DAYS_AHEAD = 14;

interface VaccineTicksProps extends BabyProps {
  control: Control<TypedMeasurement, unknown, CheckedMeasurement>;
  /** Those that the entry held when the form opened. */
  savedVaccines?: string[];
}

/** The doses that could have been given on the entry's date. */
export function VaccineTicks({ baby, control, savedVaccines = [] }: VaccineTicksProps): ReactNode {
  const { field } = useController({ control, name: 'vaccines' });
  const date = useWatch({ control, name: 'date' });
  const card = vaccineCard(baby.birthDate, useBabyRecords(baby.id), date);
  const due = owedDoses(card).filter(
    ({ dueOn, earliestOn }) => earliestOn <= date && dueOn <= addDays(date, OFFERED_DAYS_AHEAD),
  );
  const isIn = (vaccines: string[], key: string): boolean => vaccines.some((one) => isSameVaccine(one, key));
  const offered = card.filter((dose) => due.includes(dose) || isIn([...savedVaccines, ...field.value], dose.key));
  if (offered.length === 0) return null;

  function tick(key: string, isTicked: boolean): void {
    const others = field.value.filter((one) => !isSameVaccine(one, key));
    field.onChange(isTicked ? [...others, key] : others);
  }

  return (
    <>
      <SectionLabel title={copy.baby.growth.form.vaccines} />
      <Rows>
        {offered.map(({ key }) => (
          <TickRow
            key={key}
            title={doseName(key)}
            isTicked={isIn(field.value, key)}
            onChange={(isTicked) => tick(key, isTicked)}
          />
        ))}
      </Rows>
    </>
  );
}
