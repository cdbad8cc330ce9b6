export { BirthScreen as default } from '@/src/pregnancy/details/BirthScreen';
