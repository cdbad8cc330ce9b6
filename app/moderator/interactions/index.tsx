export { PairsScreen as default } from '@/src/moderation/drugs/PairsScreen';
