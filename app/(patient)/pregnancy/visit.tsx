export { VisitScreen as default } from '@/src/pregnancy/visits/VisitScreen';
