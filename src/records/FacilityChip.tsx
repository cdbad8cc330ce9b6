import type { HospitalRecord } from '@halewise/core/records/record';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Chip } from '@/src/ui/Chip';
import { useChoose } from '@/src/ui/overlay/use-choose';

const words = copy.records;

export const ANY_FACILITY = '';

interface FacilityChipProps {
  records: HospitalRecord[];
  facilityId: string;
  onChange(facilityId: string): void;
}

export function FacilityChip({ records, facilityId, onChange }: FacilityChipProps): ReactNode {
  const choose = useChoose();
  const names = new Map(records.map((record) => [record.facilityId, record.facilityName]));

  async function chooseFacility(): Promise<void> {
    const options = [...names].map(([value, label]) => ({ value, label }));
    const any = { value: ANY_FACILITY, label: words.allFacilities };
    onChange((await choose(words.facility, [any, ...options], facilityId)) ?? facilityId);
  }

  return (
    <Chip
      label={names.get(facilityId) ?? words.facility}
      isSelected={facilityId !== ANY_FACILITY}
      trailingIcon={ChevronDown}
      onPress={chooseFacility}
    />
  );
}
