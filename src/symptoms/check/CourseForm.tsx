import { reportedSymptom, type ReportedSymptom } from '@halewise/core/symptoms/check';
import { severity } from '@halewise/core/symptoms/symptom';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { optionsOf } from '@/src/ui/option';
import type { Choice, Complaint } from './draft';

const words = copy.symptoms;

/** Asks how long a symptom has lasted and how bad it is. Neither has a default, as both change the result. */
export function CourseForm({
  symptom,
  onDone,
}: {
  symptom: Choice & Partial<ReportedSymptom>;
  onDone(complaint: Complaint): void;
}): ReactNode {
  const { control, handleSubmit } = useForm<ReportedSymptom>({
    resolver: zodResolver(reportedSymptom),
    defaultValues: symptom,
  });
  return (
    <>
      <ChoiceField control={control} name="durationHours" label={words.pick.howLong} options={words.durations} />
      <ChoiceField
        control={control}
        name="severity"
        label={words.pick.howBad}
        hint={words.severityHint}
        options={optionsOf(severity.options, words.severities)}
      />
      <Button
        className="mt-1"
        label={copy.common.done}
        onPress={handleSubmit((course) => onDone({ ...symptom, ...course }))}
      />
    </>
  );
}
