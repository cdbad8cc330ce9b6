export { EditDoctorScreen as default } from '@/src/staff/doctors/EditDoctorScreen';
