export { GonePage as default } from '@/src/ui/page/GonePage';
