export { WeeksScreen as default } from '@/src/pregnancy/weeks/WeeksScreen';
