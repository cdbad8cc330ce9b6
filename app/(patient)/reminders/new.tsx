export { NewReminderScreen as default } from '@/src/reminders/form/NewReminderScreen';
