export { EditBabyScreen as default } from '@/src/baby/details/BabyFormScreen';
