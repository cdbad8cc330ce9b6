export { ApplicationScreen as default } from '@/src/moderation/verification/ApplicationScreen';
