export { DoseScreen as default } from '@/src/baby/vaccines/DoseScreen';
