export { NewDocumentScreen as default } from '@/src/documents/DocumentForm';
