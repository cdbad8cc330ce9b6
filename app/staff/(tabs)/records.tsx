export { PublishedScreen as default } from '@/src/staff/records/PublishedScreen';
