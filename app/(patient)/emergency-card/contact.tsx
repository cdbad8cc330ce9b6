export { ContactScreen as default } from '@/src/ambulance/card/ContactScreen';
