import type { PhoneFeature } from '@/src/notifications/phone-feature';

export const crewFeature: PhoneFeature = {};
