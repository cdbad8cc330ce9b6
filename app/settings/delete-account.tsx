export { DeleteAccountScreen as default } from '@/src/privacy/deletion/DeleteAccountScreen';
