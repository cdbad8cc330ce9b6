export { CrewApplicationScreen as default } from '@/src/accounts/ApplicationForms';
