import { babyLog, type Baby } from '@halewise/core/baby/baby';
import { InputError } from '@halewise/core/contracts/input-error';
import { activePregnancy, pregnancyLog } from '@halewise/core/pregnancy/pregnancy';
import type { CalendarDate } from '@halewise/core/time/calendar';
import { selectBirthRecords } from '@/src/alerts/maternal';
import { copy } from '@/src/i18n/copy';
import { useAppSelector, useServices } from '@/src/store/hooks';
import type { Draft } from '@/src/store/logs/log-writer';
import { selectBabyRecords, type BabyRecords } from '../select';

const words = copy.baby.form;

function recordedDates({ growthEntries, vaccinations }: BabyRecords): CalendarDate[] {
  return [...growthEntries.map(({ date }) => date), ...vaccinations.flatMap(({ givenOn }) => givenOn ?? [])];
}

/** Saves a baby whose birth date agrees with the other records, and moves its pregnancy's delivery date with it. */
export function useSaveBaby(): (baby: Draft<Baby>) => Promise<void> {
  const { logs, store } = useServices();
  const { pregnancies, babies } = useAppSelector(selectBirthRecords);

  function refuseClashes({ id, birthDate, ownerGaveBirth }: Draft<Baby>): void {
    const active = activePregnancy(pregnancies);
    if (ownerGaveBirth && active && birthDate > active.lmpDate) {
      throw new InputError({ birthDate: words.bornOfActivePregnancy });
    }
    const recorded = recordedDates(selectBabyRecords(store.getState(), id));
    if (recorded.some((date) => date < birthDate)) throw new InputError({ birthDate: words.entryBeforeBirth });
  }

  return async (baby) => {
    refuseClashes(baby);
    await logs.save(babyLog, baby);

    const pregnancy = pregnancies.find(({ id, status }) => id === baby.pregnancyId && status === 'delivered');
    if (!pregnancy) return;
    const twins = babies.filter(({ id, pregnancyId }) => pregnancyId === pregnancy.id && id !== baby.id);
    const [deliveryDate] = [baby, ...twins].map(({ birthDate }) => birthDate).sort();
    if (deliveryDate !== pregnancy.deliveryDate) await logs.save(pregnancyLog, { ...pregnancy, deliveryDate });
  };
}
