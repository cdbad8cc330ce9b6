import { formatCoordinates, parseCoordinates } from '@halewise/core/geo/coordinates';
import type { Point } from '@halewise/core/geo/point';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { TextField } from '@/src/ui/form/TextField';
import { useSubmit } from '@/src/ui/form/use-submit';

const words = copy.map.picker;

const coordinatesForm = z.object({
  point: z.string().transform((typed, context) => {
    const point = parseCoordinates(typed);
    if (!point) context.addIssue(words.badCoordinates);
    return point ?? z.NEVER;
  }),
});

export function ByCoordinates({ start, onPick }: { start: Point | null; onPick(point: Point): void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(coordinatesForm),
    defaultValues: { point: start ? formatCoordinates(start) : '' },
  });
  const submit = useSubmit(form, async ({ point }) => onPick(point));
  return (
    <>
      <TextField
        control={form.control}
        name="point"
        label={words.coordinates}
        hint={words.coordinatesHint}
        placeholder={words.coordinatesExample}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={80}
        onSubmitEditing={submit}
      />
      <Button label={words.confirm} onPress={submit} />
    </>
  );
}
