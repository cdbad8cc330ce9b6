export { FindDrugScreen as default } from '@/src/moderation/drugs/FindDrugScreen';
