import { reviewTarget } from '@halewise/core/care/review';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useDeleteReviewMutation, useReviewSummaryQuery, useWriteReviewMutation } from '@/src/api/reviews';
import { copy } from '@/src/i18n/copy';
import { useUser } from '@/src/store/hooks';
import { Empty } from '@/src/ui/Empty';
import { RatingForm } from '@/src/ui/form/RatingForm';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { WhenLoaded } from '@/src/ui/page/WhenLoaded';
import { whyNoReview } from './review-links';

const words = copy.care.reviews;

export function ReviewScreen(): ReactNode {
  const { name, ...params } = useLocalSearchParams<{ name?: string }>();
  const target = reviewTarget.safeParse(params).data;
  const query = useReviewSummaryQuery(target ?? skipToken);
  const user = useUser();
  const [writeReview] = useWriteReviewMutation();
  const [deleteReview] = useDeleteReviewMutation();

  if (!target) return <GonePage />;
  return (
    <WhenLoaded title={words.write} query={query}>
      {(summary) =>
        summary.mayReview ? (
          <RatingForm
            words={words}
            about={name}
            authorName={user.name}
            own={summary.own}
            onPublish={(data) => writeReview({ target, data }).unwrap()}
            onDelete={() => deleteReview(target).unwrap()}
          />
        ) : (
          <Page overline={name} title={words.write}>
            <Empty icon={Star} tone="caution" {...whyNoReview(target, summary)} />
          </Page>
        )
      }
    </WhenLoaded>
  );
}
