import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { problemOf } from '../problem';

/**
 * Checks a form and saves it, ignoring a second tap meanwhile.
 * What `save` throws is put under the fields it names, or else in `errors.root`.
 */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed) => Promise<unknown>,
): () => void {
  const isSaving = useRef(false);
  const isField = (name: string): name is FieldPath<Values> => name in form.getValues();

  function showFailure(error: unknown): void {
    const { message, fields = {} } = problemOf(error);
    const names = Object.keys(fields).filter(isField);
    for (const name of names) form.setError(name, { message: fields[name] }, { shouldFocus: true });
    if (names.length === 0) form.setError('root', { message });
  }

  return () => {
    if (isSaving.current) return;
    isSaving.current = true;
    const submit = form.handleSubmit((values) => save(values).catch(showFailure));
    void submit().finally(() => {
      isSaving.current = false;
    });
  };
}
