export { NewToiletScreen as default } from '@/src/toilets/form/NewToiletScreen';
