export { LookUpsScreen as default } from '@/src/records/LookUpsScreen';
