import type { HomePressure } from '@halewise/core/vitals/home-pressure';
import { formatValues } from '@/src/alerts/wording';
import { copy } from '@/src/i18n/copy';
import type { Stat } from '@/src/ui/Figure';

const words = copy.vitals.history;

export function homePressureStats({ overall, mornings, evenings }: HomePressure): Stat[] {
  return [
    { label: words.sevenDays, value: formatValues(overall) },
    { label: words.mornings, value: mornings ? formatValues(mornings) : '–' },
    { label: words.evenings, value: evenings ? formatValues(evenings) : '–' },
  ];
}
