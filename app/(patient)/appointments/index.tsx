export { AppointmentsScreen as default } from '@/src/care/appointments/AppointmentsScreen';
