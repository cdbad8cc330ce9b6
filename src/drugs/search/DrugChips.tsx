import type { ReactNode } from 'react';
import { Chip, ChipCloud } from '@/src/ui/Chip';
import { SectionLabel } from '@/src/ui/SectionLabel';
import type { TextButtonProps } from '@/src/ui/TextButton';
import type { ChosenDrug } from '../chosen-drug';

interface DrugChipsProps {
  title: string;
  drugs: ChosenDrug[];
  onPick(drug: ChosenDrug): void;
  action?: TextButtonProps;
}

/** Medicines to pick without typing. With none, the title goes too. */
export function DrugChips({ title, drugs, onPick, action }: DrugChipsProps): ReactNode {
  if (drugs.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} action={action} />
      <ChipCloud>
        {drugs.map((drug) => (
          <Chip key={drug.id + drug.name} label={drug.name} onPress={() => onPick(drug)} />
        ))}
      </ChipCloud>
    </>
  );
}
