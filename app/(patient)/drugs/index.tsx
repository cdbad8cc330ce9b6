export { DirectoryScreen as default } from '@/src/drugs/search/DirectoryScreen';
