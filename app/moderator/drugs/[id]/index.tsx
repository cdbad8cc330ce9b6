export { DrugTextScreen as default } from '@/src/moderation/drugs/DrugTextScreen';
