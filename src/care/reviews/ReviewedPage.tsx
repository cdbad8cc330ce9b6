import type { ReviewSummary, ReviewTarget } from '@halewise/core/care/review';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useReviewsInfiniteQuery, useReviewSummaryQuery } from '@/src/api/reviews';
import { ReportableReview } from '@/src/flags/ReportableReview';
import { copy } from '@/src/i18n/copy';
import { Button } from '@/src/ui/Button';
import { useSheet } from '@/src/ui/overlay/sheets';
import type { PageProps } from '@/src/ui/page/Page';
import { QueryListPage } from '@/src/ui/page/QueryListPage';
import { QueryView } from '@/src/ui/QueryView';
import { RatingSummary } from '@/src/ui/RatingSummary';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { openReviewForm, whyNoReview } from './review-links';

const words = copy.care.reviews;

function ReviewButton({
  target,
  name,
  summary,
}: {
  target: ReviewTarget;
  name: string;
  summary: ReviewSummary;
}): ReactNode {
  const openSheet = useSheet();

  function explain(): void {
    const { title, message } = whyNoReview(target, summary);
    void openSheet(title, () => <Text>{message}</Text>);
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon={Pencil}
      label={summary.own ? words.edit : words.write}
      onPress={summary.mayReview ? () => openReviewForm(target, name) : explain}
    />
  );
}

/** A doctor's or a facility's page: its own details, then its ratings and reviews. */
export function ReviewedPage({
  target,
  children,
  onRefresh,
  ...page
}: PageProps & { target: ReviewTarget }): ReactNode {
  const summary = useReviewSummaryQuery(target);
  const reviews = useReviewsInfiniteQuery(target);
  const refetch = (): Promise<unknown> => Promise.all([onRefresh?.(), summary.refetch(), reviews.refetch()]);

  return (
    <QueryListPage
      {...page}
      query={{ ...reviews, refetch }}
      renderItem={(review) => (
        <ReportableReview kind="review" review={review} isOwn={review.id === summary.data?.own?.id} />
      )}
    >
      {children}
      <SectionLabel title={words.title} />
      {!reviews.error && (
        <QueryView query={summary}>
          {(loaded) => (
            <RatingSummary spread={loaded.spread}>
              <ReviewButton target={target} name={page.title} summary={loaded} />
            </RatingSummary>
          )}
        </QueryView>
      )}
    </QueryListPage>
  );
}
