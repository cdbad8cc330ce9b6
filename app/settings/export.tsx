export { ExportScreen as default } from '@/src/privacy/export/ExportScreen';
