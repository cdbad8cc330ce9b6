export { ScreenStack as default } from '@/src/ui/navigation/ScreenStack';
