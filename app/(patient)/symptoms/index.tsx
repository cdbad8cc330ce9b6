export { SymptomsScreen as default } from '@/src/symptoms/SymptomsScreen';
