export { VisitScreen as default } from '@/src/staff/today/VisitScreen';
