export { RateToiletScreen as default } from '@/src/toilets/RateToiletScreen';
