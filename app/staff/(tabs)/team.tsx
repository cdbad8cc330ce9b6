export { TeamScreen as default } from '@/src/staff/team/TeamScreen';
