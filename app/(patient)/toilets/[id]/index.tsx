export { ToiletScreen as default } from '@/src/toilets/ToiletScreen';
