export { PublishedFileScreen as default } from '@/src/staff/records/PublishedFileScreen';
