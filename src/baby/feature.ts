import type { PhoneFeature } from '@/src/notifications/phone-feature';

export const babyFeature: PhoneFeature = {};
