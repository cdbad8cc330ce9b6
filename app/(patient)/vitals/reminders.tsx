export { MeasureRemindersScreen as default } from '@/src/vitals/follow-up/MeasureRemindersScreen';
