export { HealthProfileScreen as default } from '@/src/drugs/profile/HealthProfileScreen';
