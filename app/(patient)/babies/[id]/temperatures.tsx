export { TemperaturesScreen as default } from '@/src/baby/temperature/TemperaturesScreen';
