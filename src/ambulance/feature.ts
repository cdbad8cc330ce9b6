import type { PhoneFeature } from '@/src/notifications/phone-feature';

export const ambulanceFeature: PhoneFeature = {};
