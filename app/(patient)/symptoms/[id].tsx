export { PastCheckScreen as default } from '@/src/symptoms/PastCheckScreen';
