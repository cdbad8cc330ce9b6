export { FacilityDetailsScreen as default } from '@/src/staff/FacilityDetailsScreen';
