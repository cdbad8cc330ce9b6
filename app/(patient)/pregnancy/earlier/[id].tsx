export { EarlierPregnancyScreen as default } from '@/src/pregnancy/details/EarlierPregnancyScreen';
