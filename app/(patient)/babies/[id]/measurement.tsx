export { MeasurementScreen as default } from '@/src/baby/growth/MeasurementScreen';
