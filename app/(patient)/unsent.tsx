export { UnsentScreen as default } from '@/src/shell/UnsentScreen';
