export { CorrectionScreen as default } from '@/src/moderation/drugs/CorrectionScreen';
