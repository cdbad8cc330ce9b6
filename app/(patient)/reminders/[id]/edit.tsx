export { EditReminderScreen as default } from '@/src/reminders/form/EditReminderScreen';
