export { AppointmentScreen as default } from '@/src/care/appointments/AppointmentScreen';
