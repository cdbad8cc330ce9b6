export { WeightScreen as default } from '@/src/pregnancy/weight/WeightScreen';
