import type { Files } from '../files';

export const files: Files = {};
