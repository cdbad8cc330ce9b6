export { CheckScreen as default } from '@/src/pregnancy/postnatal/CheckScreen';
