export { VisitsScreen as default } from '@/src/pregnancy/visits/VisitsScreen';
