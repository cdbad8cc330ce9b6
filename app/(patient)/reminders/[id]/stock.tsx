export { StockScreen as default } from '@/src/reminders/stock/StockScreen';
