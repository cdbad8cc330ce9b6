export { EndScreen as default } from '@/src/pregnancy/details/EndScreen';
