import { recordType, type RecordType } from '@halewise/core/records/record';
import { copy } from '@/src/i18n/copy';
import { optionsOf, type Option } from '@/src/ui/option';

export const TYPE_FILTERS: Option<RecordType | undefined>[] = [
  { value: undefined, label: copy.records.all },
  ...optionsOf(recordType.options, copy.records.filters),
];
