import {
  reviewInput,
  reviewTarget,
  type ReviewInput,
  type ReviewSummary,
  type ReviewTarget,
} from '@halewise/core/care/review';
import { firstName } from '@halewise/core/users/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDeleteReviewMutation, useReviewSummaryQuery, useWriteReviewMutation } from '@/src/api/reviews';
import { copy } from '@/src/i18n/copy';
import { useUser } from '@/src/store/hooks';
import { Card } from '@/src/ui/Card';
import { Empty } from '@/src/ui/Empty';
import { Labelled } from '@/src/ui/form/field';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { useToast } from '@/src/ui/overlay/toast';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { StarPicker } from '@/src/ui/Stars';
import { WhenLoaded } from '../WhenLoaded';
import { whyNoReview } from './review-links';

const words = copy.care.reviews;

function ReviewForm({
  target,
  name,
  own,
}: {
  target: ReviewTarget;
  name?: string;
  own: ReviewSummary['own'];
}): ReactNode {
  const user = useUser();
  const toast = useToast();
  const [writeReview] = useWriteReviewMutation();
  const [deleteReview] = useDeleteReviewMutation();
  const form = useForm({
    resolver: zodResolver(reviewInput),
    defaultValues: { stars: own?.stars ?? 0, text: own?.text ?? '' },
  });
  const stars = useController({ control: form.control, name: 'stars' });

  async function publish(data: ReviewInput): Promise<void> {
    await writeReview({ target, data }).unwrap();
    toast(words.published);
    goBack();
  }

  const deletion = {
    label: words.delete,
    question: words.deleteQuestion,
    run: () => deleteReview(target).unwrap().then(goBack),
  };
  return (
    <FormPage
      overline={name}
      title={own ? words.edit : words.write}
      form={form}
      submitLabel={words.publish}
      onSubmit={publish}
      deletion={own ? deletion : undefined}
    >
      <Labelled label={words.stars} error={stars.fieldState.error?.message}>
        <Card>
          <StarPicker value={stars.field.value} onChange={stars.field.onChange} />
        </Card>
      </Labelled>
      <TextField
        control={form.control}
        name="text"
        label={words.text}
        hint={words.textHint(firstName(user.name))}
        multiline
      />
    </FormPage>
  );
}

export function ReviewScreen(): ReactNode {
  const { name, ...params } = useLocalSearchParams<{ name?: string }>();
  const target = reviewTarget.safeParse(params).data;
  const query = useReviewSummaryQuery(target ?? skipToken);

  if (!target) return <GonePage />;
  return (
    <WhenLoaded title={words.write} query={query}>
      {(summary) =>
        summary.mayReview ? (
          <ReviewForm target={target} name={name} own={summary.own} />
        ) : (
          <Page overline={name} title={words.write}>
            <Empty icon={Star} tone="caution" {...whyNoReview(target, summary)} />
          </Page>
        )
      }
    </WhenLoaded>
  );
}
