export { AboutYouScreen as default } from '@/src/auth/AboutYouScreen';
