export { PhonesScreen as default } from '@/src/settings/PhonesScreen';
