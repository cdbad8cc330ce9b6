export { EditPairScreen as default } from '@/src/moderation/drugs/EditPairScreen';
