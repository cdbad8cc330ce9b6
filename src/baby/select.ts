import type { Baby } from '@halewise/core/baby/baby';
import { growthLog, type GrowthEntry } from '@halewise/core/baby/growth-entry';
import { temperatureLog, type BabyTemperature } from '@halewise/core/baby/temperature';
import { vaccinationLog, type Vaccination } from '@halewise/core/baby/vaccination';
import { createSelector } from '@reduxjs/toolkit';
import { selectBirthRecords } from '@/src/alerts/maternal';
import { copy } from '@/src/i18n/copy';
import { useAppSelector } from '@/src/store/hooks';
import { allEntries, selectMonths } from '@/src/store/logs/select';
import type { AppState } from '@/src/store/store';

export interface NamedBaby extends Baby {
  /** The name, or what stands in for it until there is one. */
  shownName: string;
}

/** Each list is oldest first. */
export interface BabyRecords {
  growthEntries: GrowthEntry[];
  vaccinations: Vaccination[];
  temperatures: BabyTemperature[];
}

function shownName(baby: Baby, babies: readonly Baby[]): string {
  if (baby.name) return baby.name;
  const alike = babies.filter(({ name, pregnancyId }) => (baby.pregnancyId ? pregnancyId === baby.pregnancyId : !name));
  return alike.length > 1 ? copy.baby.unnamedOfSeveral(alike.indexOf(baby) + 1) : copy.baby.unnamed;
}

/** In the order of their births. */
export const selectBabies = createSelector(selectBirthRecords, ({ babies }): NamedBaby[] =>
  babies.map((baby) => ({ ...baby, shownName: shownName(baby, babies) })),
);

export const selectBabyRecords = createSelector(
  (state: AppState) => selectMonths(state, growthLog),
  (state: AppState) => selectMonths(state, vaccinationLog),
  (state: AppState) => selectMonths(state, temperatureLog),
  (_state: AppState, babyId: string) => babyId,
  (growthEntries, vaccinations, temperatures, babyId): BabyRecords => {
    const isOwn = (entry: { babyId: string }): boolean => entry.babyId === babyId;
    return {
      growthEntries: allEntries(growthEntries).filter(isOwn),
      vaccinations: allEntries(vaccinations).filter(isOwn),
      temperatures: allEntries(temperatures).filter(isOwn),
    };
  },
);

export function useBabyRecords(babyId: string): BabyRecords {
  return useAppSelector((state) => selectBabyRecords(state, babyId));
}
