export { RequestsScreen as default } from '@/src/staff/today/RequestsScreen';
