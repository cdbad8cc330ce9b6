export { BabyScreen as default } from '@/src/baby/BabyScreen';
