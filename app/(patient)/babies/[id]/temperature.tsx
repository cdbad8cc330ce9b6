export { TemperatureScreen as default } from '@/src/baby/temperature/TemperatureScreen';
