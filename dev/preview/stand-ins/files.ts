import type { Files } from '@/src/device/files';

export const files: Files = {};
