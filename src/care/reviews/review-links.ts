import type { ReviewSummary, ReviewTarget } from '@halewise/core/care/review';
import { router } from 'expo-router';
import { copy } from '@/src/i18n/copy';

const words = copy.care.reviews;

export function openReviewForm(target: ReviewTarget, name: string): void {
  router.push({ pathname: '/care/review', params: { ...target, name } });
}

export function whyNoReview({ targetType }: ReviewTarget, { own }: ReviewSummary): { title: string; message: string } {
  return own?.hidden ? words.hidden : { title: words.notYet, message: words.needsVisit[targetType] };
}
