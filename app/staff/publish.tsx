export { PublishScreen as default } from '@/src/staff/records/PublishScreen';
