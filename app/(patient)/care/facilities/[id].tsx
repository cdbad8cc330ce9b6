export { FacilityScreen as default } from '@/src/care/FacilityScreen';
