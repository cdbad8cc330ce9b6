import type { Review } from '@halewise/core/care/review';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { Badge } from '@/src/ui/Badge';
import { ReviewRow } from '@/src/ui/ReviewRow';
import { TextButton } from '@/src/ui/TextButton';
import { useReport } from './use-report';

const words = copy.moderation.report;

interface ReportableReviewProps {
  kind: 'review' | 'toilet_comment';
  review: Review;
  isOwn: boolean;
}

/** Someone's stars and words, with the button that reports them. */
export function ReportableReview({ kind, review, isOwn }: ReportableReviewProps): ReactNode {
  const { id, firstName, ...written } = review;
  const report = useReport();
  const control = isOwn ? (
    <Badge label={words.yours} />
  ) : (
    <TextButton
      color="caption"
      label={words.button}
      spokenLabel={words.buttonFor(firstName)}
      onPress={() => report({ kind, itemId: id })}
    />
  );
  return <ReviewRow author={firstName} {...written} control={control} />;
}
