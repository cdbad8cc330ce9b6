export { RequestScreen as default } from '@/src/ambulance/request/RequestScreen';
