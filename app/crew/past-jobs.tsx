export { PastJobsScreen as default } from '@/src/crew/PastJobsScreen';
