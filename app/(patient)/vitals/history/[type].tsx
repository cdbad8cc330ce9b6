export { VitalHistoryScreen as default } from '@/src/vitals/history/VitalHistoryScreen';
