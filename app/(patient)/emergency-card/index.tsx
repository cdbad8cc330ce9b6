export { EmergencyCardScreen as default } from '@/src/ambulance/card/EmergencyCardScreen';
