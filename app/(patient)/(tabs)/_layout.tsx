export { PatientTabs as default } from '@/src/shell/PatientTabs';
