export { DoctorsScreen as default } from '@/src/staff/doctors/DoctorsScreen';
