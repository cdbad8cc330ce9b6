export { ApplyAgainScreen as default } from '@/src/accounts/ApplyAgainScreen';
