import { z } from 'zod';
import { id } from '../contracts/fields';

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_FILE_MB = 15;
export const MAX_FILE_BYTES = MAX_FILE_MB * BYTES_PER_MB;
export const MAX_FILES = 10;

export const fileMime = z.enum(['image/jpeg', 'image/png', 'application/pdf']);
export type FileMime = z.infer<typeof fileMime>;

export const fileRef = z.object({ key: id, mime: fileMime, sizeBytes: z.int().positive().max(MAX_FILE_BYTES) });
export type FileRef = z.infer<typeof fileRef>;

export const fileKeys = z.object({ keys: z.array(id).max(MAX_FILES) });
