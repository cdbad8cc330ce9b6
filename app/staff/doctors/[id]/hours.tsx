export { WeeklyHoursScreen as default } from '@/src/staff/doctors/WeeklyHoursScreen';
