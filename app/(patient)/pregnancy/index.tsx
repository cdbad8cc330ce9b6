export { PregnancyScreen as default } from '@/src/pregnancy/PregnancyScreen';
