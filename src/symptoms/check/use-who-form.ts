import { CAN_BE_PREGNANT, suits } from '@halewise/core/symptoms/audience';
import { isMaternal } from '@halewise/core/symptoms/personal-findings';
import { age, type Finding } from '@halewise/core/symptoms/symptom';
import { sex } from '@halewise/core/users/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useToday } from '@/src/device/use-now';
import { useUser } from '@/src/store/hooks';
import { typedNumber } from '@/src/ui/form/typed-number';
import { ageOn, ageUnit, inHandiestUnit, UNITS_A_YEAR } from '../age';
import type { Subject } from './draft';

export const pregnancyChoice = z.enum([
  'none',
  'early_pregnancy',
  'late_pregnancy',
  'recent_birth',
  'pregnant_in_last_year',
]);

const MATERNITY: Record<z.infer<typeof pregnancyChoice>, Finding[]> = {
  none: [],
  early_pregnancy: [{ id: 'early_pregnancy', implies: ['pregnant'] }],
  late_pregnancy: [{ id: 'late_pregnancy', implies: ['pregnant'] }],
  recent_birth: [{ id: 'recent_birth', implies: ['pregnant_in_last_year'] }],
  pregnant_in_last_year: [{ id: 'pregnant_in_last_year', implies: [] }],
};

const whoFields = z.object({
  isForSomeoneElse: z.boolean(),
  amount: typedNumber,
  unit: ageUnit,
  sex: sex.nullable().pipe(sex),
  pregnancy: pregnancyChoice,
});
type WhoValues = z.input<typeof whoFields>;

const whoContract = whoFields.transform((values, context): Subject => {
  const years = values.amount / UNITS_A_YEAR[values.unit];
  for (const { message } of age.safeParse(years).error?.issues ?? [])
    context.addIssue({ code: 'custom', path: ['amount'], message });
  const person = { isForSomeoneElse: values.isForSomeoneElse, age: years, sex: values.sex };
  return { ...person, maternity: suits(CAN_BE_PREGNANT, person) ? MATERNITY[values.pregnancy] : [] };
});

const SOMEONE_ELSE: WhoValues = { isForSomeoneElse: true, amount: '', unit: 'year', sex: null, pregnancy: 'none' };

export interface WhoForm extends Pick<UseFormReturn<WhoValues, unknown, Subject>, 'control' | 'handleSubmit'> {
  asksAboutPregnancy: boolean;
  setIsForSomeoneElse(isForSomeoneElse: boolean): void;
}

export function useWhoForm(ownFindings: Finding[]): WhoForm {
  const user = useUser();
  const today = useToday();
  const { amount, unit } = inHandiestUnit(ageOn(user.birthDate ?? today, today));
  const own: WhoValues = { isForSomeoneElse: false, amount: String(amount), unit, sex: user.sex, pregnancy: 'none' };
  const { control, handleSubmit, reset, getValues } = useForm({
    resolver: zodResolver(whoContract),
    defaultValues: own,
  });
  const subject = whoContract.safeParse(useWatch({ control })).data;
  // The owner is asked too unless her record says, as not everyone who is pregnant has entered it.
  const asksAboutPregnancy =
    subject !== undefined && suits(CAN_BE_PREGNANT, subject) && (subject.isForSomeoneElse || !isMaternal(ownFindings));

  function setIsForSomeoneElse(isForSomeoneElse: boolean): void {
    if (isForSomeoneElse !== getValues('isForSomeoneElse')) reset(isForSomeoneElse ? SOMEONE_ELSE : own);
  }
  return { control, handleSubmit, asksAboutPregnancy, setIsForSomeoneElse };
}
