export { EditThresholdScreen as default } from '@/src/vitals/thresholds/EditThresholdScreen';
