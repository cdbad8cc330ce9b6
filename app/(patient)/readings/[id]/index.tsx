export { ReadingScreen as default } from '@/src/vitals/ReadingScreen';
