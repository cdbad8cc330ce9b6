export { CheckerScreen as default } from '@/src/drugs/checker/CheckerScreen';
