export { PastAlertsScreen as default } from '@/src/vitals/follow-up/PastAlertsScreen';
