export { BookingScreen as default } from '@/src/care/booking/BookingScreen';
