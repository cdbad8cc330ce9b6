export { MovementsScreen as default } from '@/src/pregnancy/movements/MovementsScreen';
