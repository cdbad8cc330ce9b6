export { DangerSignsScreen as default } from '@/src/pregnancy/signs/DangerSignsScreen';
