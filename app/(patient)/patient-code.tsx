export { PatientCodeScreen as default } from '@/src/records/PatientCodeScreen';
