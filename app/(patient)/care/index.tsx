export { FindCareScreen as default } from '@/src/care/find/FindCareScreen';
