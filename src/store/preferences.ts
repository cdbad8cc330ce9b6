import { defaultUnits, unitChoices, type UnitChoices } from '@halewise/core/users/units';
import { useMemo } from 'react';
import { z } from 'zod';
import { useDevice } from '@/src/device/context';
import { useLocalValue } from './hooks';
import { defineLocalValue } from './local-values';

export const appearanceChoice = defineLocalValue('appearance', z.enum(['system', 'light', 'dark']), 'system');

/** Keeps medicine names, pregnancy and other health details off the lock screen. */
export const discreetNotices = defineLocalValue('discreetNotices', z.boolean(), false);

const chosenUnits = defineLocalValue('units', unitChoices.partial(), {});

/** The person's units: those of the phone's region, until they choose others. */
export function useUnits(): [UnitChoices, (change: Partial<UnitChoices>) => void] {
  const { region } = useDevice();
  const [chosen, setChosen] = useLocalValue(chosenUnits);
  const units = useMemo(() => ({ ...defaultUnits(region), ...chosen }), [region, chosen]);
  return [units, (change) => setChosen({ ...chosen, ...change })];
}
