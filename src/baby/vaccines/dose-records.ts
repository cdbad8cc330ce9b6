import { growthLog } from '@halewise/core/baby/growth-entry';
import { vaccinationLog, type Vaccination } from '@halewise/core/baby/vaccination';
import { isSameVaccine, type CardDose } from '@halewise/core/baby/vaccine-card';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { useServices } from '@/src/store/hooks';
import { useNewId } from '@/src/store/logs/hooks';
import { useBabyRecords, type BabyRecords } from '../select';

export type DoseNote = Pick<Vaccination, 'vaccine' | 'givenOn' | 'plannedOn' | 'isNotNeeded'>;

interface DoseWriter {
  /** Replaces what is noted of a dose. Without a dose, it adds a vaccine to the card. */
  note(dose: CardDose | undefined, note: DoseNote): Promise<void>;
  remove(dose: CardDose): Promise<void>;
}

export function doseUrl(babyId: string, key: string): string {
  return `/babies/${babyId}/vaccine?dose=${encodeURIComponent(key)}`;
}

export function vaccinationOf({ vaccinations }: BabyRecords, key: string): Vaccination | undefined {
  return vaccinations.findLast(({ vaccine }) => isSameVaccine(vaccine, key));
}

export function useDoseWriter(babyId: string): DoseWriter {
  const { logs } = useServices();
  const records = useBabyRecords(babyId);
  const newId = useNewId();

  function idOf(dose?: CardDose): string {
    const saved = dose && vaccinationOf(records, dose.key);
    return saved?.id ?? (dose?.scheduled ? logs.idFor(vaccinationLog, `${babyId}/${dose.key}`) : newId);
  }

  /** A tick on a growth entry stands only while it agrees with the date given. */
  async function untickElsewhere({ key }: CardDose, keptDate?: CalendarDate | null): Promise<void> {
    for (const { vaccines = [], ...entry } of records.growthEntries.filter(({ date }) => date !== keptDate)) {
      const others = vaccines.filter((vaccine) => !isSameVaccine(vaccine, key));
      if (others.length < vaccines.length) await logs.save(growthLog, { ...entry, vaccines: others });
    }
  }

  return {
    async note(dose, note) {
      await logs.save(vaccinationLog, { id: idOf(dose), babyId, ...note });
      if (dose) await untickElsewhere(dose, isSameVaccine(dose.key, note.vaccine) ? note.givenOn : null);
    },
    async remove(dose) {
      await logs.remove(vaccinationLog, idOf(dose));
      await untickElsewhere(dose);
    },
  };
}
