import type { DrugMatch } from '@halewise/core/drugs/drug';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ForYou } from '@/src/drugs/review/ForYou';
import type { MedicineCheck } from '@/src/drugs/review/use-medicine-check';
import { DrugSuggestions } from '@/src/drugs/search/DrugSuggestions';
import { copy } from '@/src/i18n/copy';
import { TextField } from '@/src/ui/form/TextField';
import { OtherReminderNote } from './OtherReminderNote';
import { isStillPicked, type ReminderFormHandle } from './reminder-form';

const words = copy.reminders.form;

export function NameField({ form, check }: { form: ReminderFormHandle; check: MedicineCheck }): ReactNode {
  const { control, setValue } = form;
  const [drugName, picked] = useWatch({ control, name: ['drugName', 'picked'] });
  const text = drugName.trim();
  // The saved schedule's finding would outlast a mend, so `WeeklyWarning` speaks for it here.
  const findings = check.findings.filter(({ kind }) => kind !== 'weekly');

  function pick({ id, matchedName, setId }: DrugMatch): void {
    setValue('picked', { drugName: matchedName, drugId: id, labelSetId: setId }, { shouldDirty: true });
    setValue('drugName', matchedName, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <TextField
        control={control}
        name="drugName"
        label={words.name}
        placeholder={words.namePlaceholder}
        autoCorrect={false}
      />
      {text !== '' && !isStillPicked(text, picked) && <DrugSuggestions text={text} onPick={pick} />}
      {check.drug && <OtherReminderNote reminderId={check.key} drugId={check.drug.id} />}
      {check.status !== 'not_recognised' && <ForYou check={{ ...check, findings }} />}
    </>
  );
}
