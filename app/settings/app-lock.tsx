export { AppLockScreen as default } from '@/src/privacy/lock/AppLockScreen';
