export { ReviewScreen as default } from '@/src/care/reviews/ReviewScreen';
