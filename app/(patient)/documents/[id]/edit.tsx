export { EditDocumentScreen as default } from '@/src/documents/DocumentForm';
