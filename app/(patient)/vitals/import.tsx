export { ImportScreen as default } from '@/src/vitals/exchange/ImportScreen';
