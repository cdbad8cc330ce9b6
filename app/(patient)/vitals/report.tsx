export { ReportScreen as default } from '@/src/vitals/exchange/ReportScreen';
