export { DispatchScreen as default } from '@/src/crew/DispatchScreen';
