export { RecordScreen as default } from '@/src/records/RecordScreen';
