export { ScheduleScreen as default } from '@/src/staff/doctors/ScheduleScreen';
