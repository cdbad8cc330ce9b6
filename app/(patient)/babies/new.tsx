export { BabyFormScreen as default } from '@/src/baby/details/BabyFormScreen';
