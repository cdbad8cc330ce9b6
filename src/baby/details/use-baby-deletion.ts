import { babyLog, type Baby } from '@halewise/core/baby/baby';
import { birthsOf, checksRestingOn } from '@halewise/core/pregnancy/births';
import { postnatalLog } from '@halewise/core/pregnancy/postnatal-check';
import { selectBirthRecords } from '@/src/alerts/maternal';
import { copy } from '@/src/i18n/copy';
import { useAppSelector, useServices } from '@/src/store/hooks';
import { useEntries } from '@/src/store/logs/hooks';
import type { Deletion } from '@/src/ui/form/FormPage';

const words = copy.baby.form;

/** Deletes a baby, with the mother's checks that would otherwise be left without a birth. Her readings stay. */
export function useBabyDeletion(baby: Baby | undefined): Deletion | undefined {
  const { logs } = useServices();
  const births = birthsOf(useAppSelector(selectBirthRecords));
  const allChecks = useEntries(postnatalLog);
  if (!baby) return undefined;

  const checks = checksRestingOn(baby.id, births, allChecks);
  return {
    label: words.delete,
    question: checks.length > 0 ? { ...words.deleteQuestion, message: words.deleteWithChecks } : words.deleteQuestion,
    async run() {
      await Promise.all([...checks.map(({ id }) => logs.remove(postnatalLog, id)), logs.remove(babyLog, baby.id)]);
    },
  };
}
