export { RecordsScreen as default } from '@/src/records/RecordsScreen';
