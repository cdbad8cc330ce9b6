export { NewPairScreen as default } from '@/src/moderation/drugs/NewPairScreen';
