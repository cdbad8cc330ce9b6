export { FacilityApplicationScreen as default } from '@/src/accounts/ApplicationForms';
