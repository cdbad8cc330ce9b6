export { TodayScreen as default } from '@/src/staff/today/TodayScreen';
