export { EditReadingScreen as default } from '@/src/vitals/entry/EditReadingScreen';
