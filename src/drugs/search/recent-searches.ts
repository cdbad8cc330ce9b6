import { z } from 'zod';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';
import { chosenDrug, type ChosenDrug } from '../chosen-drug';

const MAX_RECENT = 8;

const recentSearches = defineLocalValue('recentDrugs', z.array(chosenDrug), []);

interface RecentSearches {
  /** Newest first. */
  recent: ChosenDrug[];
  remember(drug: ChosenDrug): void;
  clear(): void;
}

export function useRecentSearches(): RecentSearches {
  const [recent, setRecent] = useLocalValue(recentSearches);
  return {
    recent,
    remember: (drug) => setRecent([drug, ...recent.filter(({ id }) => id !== drug.id)].slice(0, MAX_RECENT)),
    clear: () => setRecent([]),
  };
}
