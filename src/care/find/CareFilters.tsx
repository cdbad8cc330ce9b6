import { specialty, type Specialty } from '@halewise/core/care/specialty';
import type { Area } from '@halewise/core/geo/area';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import type { CareKind } from '@/src/api/care';
import { copy } from '@/src/i18n/copy';
import { Chip } from '@/src/ui/Chip';
import { optionsOf, type Option } from '@/src/ui/option';
import { useChoose } from '@/src/ui/overlay/use-choose';

const words = copy.care.find;

export interface Filters {
  kind: CareKind;
  specialty: Specialty | 'any';
  radius: number;
  /** A part of the map to search, in place of the person's surroundings. */
  area: Area | null;
}

export const WIDEST_KM = 100;
const KINDS = optionsOf<CareKind>(['doctors', 'facilities'], words.kinds);
const SPECIALTIES = optionsOf(['any', ...specialty.options], { any: words.anySpecialty, ...copy.care.specialties });
const DISTANCES = [1, 2, 5, 10, 25, 50, WIDEST_KM].map((km) => ({ value: km * 1000, label: words.within(km) }));

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  isSelected?: boolean;
  onChange(value: Value): void;
}

function FilterChip<Value>({ title, options, value, isSelected, onChange }: FilterChipProps<Value>): ReactNode {
  const choose = useChoose();
  const label = options.find((option) => option.value === value)?.label ?? words.thisArea;

  async function change(): Promise<void> {
    const chosen = await choose(title, options, value);
    if (chosen !== null) onChange(chosen);
  }

  return (
    <Chip
      label={label}
      spokenLabel={`${title}: ${label}`}
      trailingIcon={ChevronDown}
      isSelected={isSelected}
      onPress={change}
    />
  );
}

export function CareFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange(change: Partial<Filters>): void;
}): ReactNode {
  return (
    <>
      <FilterChip title={words.show} options={KINDS} value={filters.kind} onChange={(kind) => onChange({ kind })} />
      <FilterChip
        title={words.specialty}
        options={SPECIALTIES}
        value={filters.specialty}
        isSelected={filters.specialty !== 'any'}
        onChange={(chosen) => onChange({ specialty: chosen })}
      />
      <FilterChip
        title={words.distance}
        options={DISTANCES}
        value={filters.area ? undefined : filters.radius}
        isSelected={filters.area !== null}
        onChange={(radius) => onChange({ radius, area: null })}
      />
    </>
  );
}
