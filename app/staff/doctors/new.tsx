export { NewDoctorScreen as default } from '@/src/staff/doctors/NewDoctorScreen';
