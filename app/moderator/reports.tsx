export { ReportedItemsScreen as default } from '@/src/moderation/reports/ReportedItemsScreen';
