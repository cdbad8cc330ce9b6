export { CorrectToiletScreen as default } from '@/src/toilets/form/CorrectToiletScreen';
