export { PostnatalScreen as default } from '@/src/pregnancy/postnatal/PostnatalScreen';
