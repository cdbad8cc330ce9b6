export { AddReadingScreen as default } from '@/src/vitals/entry/AddReadingScreen';
