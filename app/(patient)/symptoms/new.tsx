export { NewCheckScreen as default } from '@/src/symptoms/check/NewCheckScreen';
