export { DoseCalendarScreen as default } from '@/src/reminders/calendar/DoseCalendarScreen';
