export { PublishedRecordScreen as default } from '@/src/staff/records/PublishedRecordScreen';
