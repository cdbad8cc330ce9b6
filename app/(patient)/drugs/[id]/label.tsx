export { FullLabelScreen as default } from '@/src/drugs/page/FullLabelScreen';
