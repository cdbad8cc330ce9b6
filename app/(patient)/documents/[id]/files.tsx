export { DocumentFilesScreen as default } from '@/src/documents/DocumentFilesScreen';
