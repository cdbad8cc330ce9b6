export { ToiletsScreen as default } from '@/src/toilets/find/ToiletsScreen';
