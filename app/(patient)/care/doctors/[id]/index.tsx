export { DoctorScreen as default } from '@/src/care/DoctorScreen';
