export { DrugScreen as default } from '@/src/drugs/page/DrugScreen';
