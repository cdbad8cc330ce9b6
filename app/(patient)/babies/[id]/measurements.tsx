export { MeasurementsScreen as default } from '@/src/baby/growth/MeasurementsScreen';
