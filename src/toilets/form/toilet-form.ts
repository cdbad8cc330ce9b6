import { point } from '@halewise/core/geo/point';
import { toiletInput, type ToiletInput } from '@halewise/core/toilets/toilet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';

const facts = toiletInput.omit({ lat: true, lng: true });

const toiletForm = facts
  .extend({ pin: point.nullable().pipe(z.object(point.shape, copy.toilets.form.noPin)) })
  .transform(({ pin, ...given }): ToiletInput => ({ ...given, ...pin }));

type Values = z.input<typeof toiletForm>;
export type ToiletForm = UseFormReturn<Values, unknown, ToiletInput>;

const BLANK: Values = {
  pin: null,
  name: '',
  paid: null,
  accessible: null,
  babyChanging: null,
  access: null,
  hours: '',
  note: '',
};

export function useToiletForm(toilet?: ToiletInput): ToiletForm {
  return useForm({
    resolver: zodResolver(toiletForm),
    defaultValues: toilet ? { ...facts.parse(toilet), pin: point.parse(toilet) } : BLANK,
  });
}
