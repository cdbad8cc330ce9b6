export { CategoryScreen as default } from '@/src/drugs/search/CategoryScreen';
