export { VerificationScreen as default } from '@/src/moderation/verification/VerificationScreen';
