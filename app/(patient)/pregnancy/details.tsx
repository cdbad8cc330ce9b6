export { PregnancyFormScreen as default } from '@/src/pregnancy/details/PregnancyFormScreen';
