export { TrackingScreen as default } from '@/src/ambulance/tracking/TrackingScreen';
