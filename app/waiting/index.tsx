export { WaitingScreen as default } from '@/src/accounts/WaitingScreen';
