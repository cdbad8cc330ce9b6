export { ThresholdsScreen as default } from '@/src/vitals/thresholds/ThresholdsScreen';
