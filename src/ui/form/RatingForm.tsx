import { reviewInput, type ReviewInput } from '@halewise/core/care/review';
import { firstName } from '@halewise/core/users/user';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Card } from '../Card';
import { goBack } from '../go-back';
import { useToast } from '../overlay/toast';
import type { Question } from '../overlay/use-confirm';
import { StarPicker } from '../Stars';
import { Text } from '../Text';
import { FieldError } from './field';
import { FormPage } from './FormPage';
import { TextField } from './TextField';

interface RatingWords extends Record<'write' | 'edit' | 'stars' | 'text' | 'publish' | 'published' | 'delete', string> {
  textExample?: string;
  textHint(firstName: string): string;
  deleteQuestion: Question;
}

interface RatingFormProps {
  words: RatingWords;
  /** The name of what is rated. */
  about?: string;
  authorName: string | null;
  own: ReviewInput | null;
  onPublish(rating: ReviewInput): Promise<unknown>;
  onDelete(): Promise<unknown>;
}

/** The screen on which a person gives stars and a few words, or changes or deletes those that they gave. */
export function RatingForm({ words, about, authorName, own, onPublish, onDelete }: RatingFormProps): ReactNode {
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(reviewInput),
    defaultValues: { stars: own?.stars ?? 0, text: own?.text ?? '' },
  });
  const { control } = form;
  const stars = useController({ control, name: 'stars' });

  async function publish(rating: ReviewInput): Promise<void> {
    await onPublish(rating);
    toast(words.published);
    goBack();
  }

  const deletion = { label: words.delete, question: words.deleteQuestion, run: () => onDelete().then(goBack) };
  return (
    <FormPage
      overline={about}
      title={own ? words.edit : words.write}
      form={form}
      submitLabel={words.publish}
      onSubmit={publish}
      deletion={own ? deletion : undefined}
    >
      <Card className="items-center py-6">
        <Text role="heading" variant="heading" className="text-center">
          {words.stars}
        </Text>
        <StarPicker value={stars.field.value} onChange={stars.field.onChange} />
        <FieldError message={stars.fieldState.error?.message} />
      </Card>
      <TextField
        control={control}
        name="text"
        label={words.text}
        placeholder={words.textExample}
        hint={words.textHint(firstName(authorName))}
        multiline
      />
    </FormPage>
  );
}
