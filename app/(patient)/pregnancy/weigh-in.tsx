export { WeighInScreen as default } from '@/src/pregnancy/weight/WeighInScreen';
