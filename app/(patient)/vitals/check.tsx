export { UnwellScreen as default } from '@/src/vitals/check/UnwellScreen';
