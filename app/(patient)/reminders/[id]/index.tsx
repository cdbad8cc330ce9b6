export { MedicineScreen as default } from '@/src/reminders/medicines/MedicineScreen';
