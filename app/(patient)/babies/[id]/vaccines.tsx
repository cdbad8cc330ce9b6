export { VaccineCardScreen as default } from '@/src/baby/vaccines/VaccineCardScreen';
