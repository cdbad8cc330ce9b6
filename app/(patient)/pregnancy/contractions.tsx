export { ContractionsScreen as default } from '@/src/pregnancy/contractions/ContractionsScreen';
